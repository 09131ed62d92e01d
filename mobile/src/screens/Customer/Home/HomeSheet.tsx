import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { OrderType } from '@/api/generated';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/sheet';
import { useCustomerNavigation } from '@/navigation/types';
import { useIsOffline } from '@/stores/connectivity';
import { getOwnAddressField, useOrderDraftStore } from '@/stores/orderDraft';
import { useCurrentUser } from '@/stores/session';
import { spacing } from '@/theme';

import { HomePrompt } from './HomePrompt';
import { LocationNotice } from './LocationNotice';
import { NextOrderCard } from './NextOrderCard';
import { OrderTypeTiles } from './OrderTypeTiles';
import { useAddressShortcuts } from './useAddressShortcuts';
import { useNextOrder } from './useNextOrder';
import type { LocationStatus } from './usePickupPrefill';

/** From this window height, the collapsed sheet has room for one more row. */
const TALL_WINDOW_HEIGHT = 760;

interface HomeSheetProps {
  locationStatus: LocationStatus;
  cityName?: string;
}

export function HomeSheet({ locationStatus, cityName }: HomeSheetProps) {
  const { t } = useTranslation('home');
  const navigation = useCustomerNavigation();
  const user = useCurrentUser();
  const isOffline = useIsOffline();
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  const { draft, selectedCityId, setOrderType } = useOrderDraftStore();
  const { order: nextOrder, hasOtherOrders } = useNextOrder();
  const isOrderingDisabled = isOffline || user.card === null;
  const shortcuts = useAddressShortcuts(isOrderingDisabled);

  function renderPrompt() {
    if (isOffline) return <Notice icon="wifi-off" message={t('offline')} />;
    if (user.card === null) {
      return (
        <HomePrompt
          icon="credit-card-outline"
          title={t('card.title')}
          message={t('card.message')}
          actions={[{ label: t('card.add'), onPress: () => navigation.navigate('Card') }]}
        />
      );
    }
    const field = getOwnAddressField(draft.type);
    if (draft[field] || locationStatus === 'allowed' || locationStatus === 'locating') return null;
    if (locationStatus === 'outsideServiceArea' && selectedCityId) return null;
    return <LocationNotice status={locationStatus} field={field} cityName={cityName} />;
  }

  function openForm(type: OrderType) {
    setOrderType(type, user);
    navigation.navigate('OrderForm');
  }

  // Each card replaces shortcuts, so that the map stays visible.
  const prompt = renderPrompt();
  const usedRowCount = (prompt ? 2 : 0) + (nextOrder ? 1 : 0) + (hasOtherOrders ? 1 : 0);
  const visibleCount = Math.max((isTall ? 3 : 2) - usedRowCount, 0);
  const hiddenShortcuts = shortcuts.slice(visibleCount);

  return (
    <Sheet
      details={
        hiddenShortcuts.length > 0 && (
          <View style={visibleCount > 0 && styles.continuedList}>{hiddenShortcuts}</View>
        )
      }
    >
      {nextOrder && <NextOrderCard order={nextOrder} />}
      {hasOtherOrders && (
        <Button
          label={t('nextOrder.others')}
          variant="text"
          size="small"
          style={styles.otherOrders}
          onPress={() => navigation.navigate('Orders')}
        />
      )}
      {prompt}
      <OrderTypeTiles selectedType={draft.type} disabled={isOrderingDisabled} onSelect={openForm} />
      {visibleCount > 0 && <View>{shortcuts.slice(0, visibleCount)}</View>}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  otherOrders: { marginVertical: -spacing.sm },
  // Cancels the gap that the sheet puts above its details.
  continuedList: { marginTop: -spacing.md },
});
