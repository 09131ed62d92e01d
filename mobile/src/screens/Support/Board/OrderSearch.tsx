import { useMutation } from '@tanstack/react-query';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { queryClient } from '@/api/queryClient';
import { showToast } from '@/components/Toast';

import { KeyHint } from '../components/KeyHint';
import { SearchField } from '../components/SearchField';
import { useShortcut } from '../useShortcut';
import { getBoardOrdersOptions, isOrderOpen } from './useBoardOrders';

interface OrderSearchProps {
  inputRef: RefObject<TextInput | null>;
  text: string;
  onChangeText: (text: string) => void;
  onOpenOrder: (orderId: string) => void;
  onArrowDown: () => void;
}

export function OrderSearch({
  inputRef,
  text,
  onChangeText,
  onOpenOrder,
  onArrowDown,
}: OrderSearchProps) {
  const { t } = useTranslation('support');
  useShortcut('/', () => inputRef.current?.focus());

  // Enter can precede the debounced search, when the rows on screen belong to the previous text.
  const firstMatch = useMutation({
    mutationFn: (search: string) =>
      queryClient.fetchInfiniteQuery(getBoardOrdersOptions({ search })),
    onSuccess({ pages }) {
      const orders = pages.flatMap((page) => page.items);
      const order = orders.find(isOrderOpen) ?? orders[0];
      if (order) onOpenOrder(order.id);
      else inputRef.current?.focus();
    },
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });

  return (
    <SearchField
      ref={inputRef}
      label={t('board.search')}
      value={text}
      trailing={<KeyHint keyName="/" />}
      onChangeText={onChangeText}
      onSubmitEditing={() => text.trim() && firstMatch.mutate(text.trim())}
      onKeyPress={(event) => {
        if (event.nativeEvent.key === 'Escape') onChangeText('');
        if (event.nativeEvent.key !== 'ArrowDown') return;
        event.preventDefault();
        onArrowDown();
      }}
    />
  );
}
