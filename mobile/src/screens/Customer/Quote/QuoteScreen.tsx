import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CustomerOrder, QuoteRequest } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { PriceLines } from '@/components/order/PriceLines';
import { SheetSkeleton } from '@/components/order/SheetSkeleton';
import { getLegCamera, TripMapContent } from '@/components/order/TripMapContent';
import { MapScreen, Sheet } from '@/components/sheet';
import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';
import { buildTrackingState } from '@/navigation/trackingState';
import { type CustomerScreenProps, useCustomerNavigation } from '@/navigation/types';
import { buildQuoteRequest, useOrderDraftStore } from '@/stores/orderDraft';
import { triggerHaptic } from '@/utils/haptics';

import { QuoteFailure } from './QuoteFailure';
import { QuoteFooter } from './QuoteFooter';
import { QuoteSummary } from './QuoteSummary';
import { useCheckout } from './useCheckout';

function QuoteMap({ request }: { request: QuoteRequest }) {
  const { t } = useTranslation();
  const navigation = useCustomerNavigation();
  // On a small screen the price lines would hide the route, so they open with the details.
  const isSmallScreen = useIsSmallScreen();
  const checkout = useCheckout(request, openTracking);
  const { quoteError } = checkout;
  const quote = quoteError ? undefined : checkout.quote;
  const leg = { ...request, routeGeometry: quote?.routeGeometry };

  // A customer who left during a confirmation could confirm a second quote for the same trip.
  usePreventRemove(checkout.isConfirming, ({ data: { action } }) => {
    if (action.type === 'RESET') navigation.dispatch(action);
  });

  function openTracking(order: CustomerOrder) {
    triggerHaptic('success');
    navigation.reset(buildTrackingState(order.id));
    useOrderDraftStore.getState().resetDraft();
  }

  function editOrder() {
    navigation.popTo('OrderForm');
  }

  function renderContent() {
    if (quoteError) {
      return <QuoteFailure error={quoteError} onRetry={checkout.retryQuote} onEdit={editOrder} />;
    }
    if (!quote) return <SheetSkeleton />;
    return (
      <QuoteSummary
        request={request}
        quote={quote}
        isUpdating={checkout.isUpdating}
        isLocked={checkout.isLocked}
        showsPriceLines={!isSmallScreen}
        onEdit={editOrder}
      />
    );
  }

  return (
    <MapScreen
      testID="quote"
      camera={getLegCamera(leg)}
      mapContent={<TripMapContent leg={leg} />}
      topLeft={
        <IconButton
          icon="arrow-left"
          variant="floating"
          label={t('actions.back')}
          disabled={checkout.isConfirming}
          onPress={editOrder}
        />
      }
    >
      <Sheet
        details={
          quote && isSmallScreen && <PriceLines lines={quote.lines} discount={quote.discount} />
        }
        footer={quote && <QuoteFooter quote={quote} checkout={checkout} />}
      >
        {renderContent()}
      </Sheet>
    </MapScreen>
  );
}

export function QuoteScreen({ navigation }: CustomerScreenProps<'Quote'>) {
  const draft = useOrderDraftStore((state) => state.draft);
  const request = useMemo(() => buildQuoteRequest(draft), [draft]);

  // A link can open this screen without a draft.
  useEffect(() => {
    if (!request && navigation.isFocused()) navigation.popTo('OrderForm');
  }, [request, navigation]);

  return request && <QuoteMap request={request} />;
}
