import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { ReceiptView } from '@/api/generated';
import { listOrderReceiptsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { downloadAndShareFile } from '@/api/shareFile';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { SectionTitle } from '@/components/SectionTitle';
import { SkeletonList } from '@/components/Skeleton';
import { showToast } from '@/components/Toast';
import { useTheme } from '@/theme';
import { formatDate } from '@/utils/dates';
import { formatCents } from '@/utils/money';

function ReceiptRow({ receipt }: { receipt: ReceiptView }) {
  const { t } = useTranslation('orders');
  const { colors } = useTheme();
  const { id, kind, number, issuedAt, totalCents } = receipt;
  const download = useMutation({
    mutationFn: () =>
      downloadAndShareFile({
        path: `/receipts/${id}/pdf`,
        fileName: `${number}.pdf`,
        mimeType: 'application/pdf',
      }),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
  return (
    <ListRow
      icon={kind === 'receipt' ? 'receipt-text-outline' : 'cash-refund'}
      title={t(`receipts.${kind}`, { number })}
      subtitle={`${formatDate(issuedAt)} · ${formatCents(Math.abs(totalCents))} · PDF`}
      trailing={
        download.isPending ? (
          <ActivityIndicator color={colors.accent} aria-hidden />
        ) : (
          <Icon name="export-variant" color="accent" />
        )
      }
      disabled={download.isPending}
      onPress={() => download.mutate()}
    />
  );
}

/** The receipt and the credit notes of an order that has been charged. */
export function ReceiptList({ orderId }: { orderId: string }) {
  const { t } = useTranslation(['orders', 'common']);
  const { data, isError, refetch } = useQuery({
    ...listOrderReceiptsOptions({ path: { order_id: orderId } }),
    meta: { persist: true },
  });

  function renderReceipts() {
    if (data) return data.map((receipt) => <ReceiptRow key={receipt.id} receipt={receipt} />);
    if (!isError) return <SkeletonList rowCount={1} />;
    const action = { label: t('common:actions.retry'), onPress: () => void refetch() };
    return <Notice message={t('receipts.failed')} action={action} />;
  }

  return (
    <>
      <SectionTitle>{t('receipts.title')}</SectionTitle>
      <View>{renderReceipts()}</View>
    </>
  );
}
