import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { RouteCard } from '@/components/RouteCard';
import { getServiceAreaError, useCities } from '@/location/cities';
import { useCustomerNavigation } from '@/navigation/types';
import { useIsOffline } from '@/stores/connectivity';
import { type AddressField, getOwnAddressField, useOrderDraftStore } from '@/stores/orderDraft';
import { useCurrentUser } from '@/stores/session';

import { getPlaceholderKey } from '../Addresses/addressPlaceholders';

export function HomeAddressCard({ isLocating }: { isLocating: boolean }) {
  const { t } = useTranslation('home');
  const navigation = useCustomerNavigation();
  const cities = useCities();
  const isOffline = useIsOffline();
  const hasCard = useCurrentUser().card !== null;
  const { draft, setOrderType } = useOrderDraftStore();
  const ownField = getOwnAddressField(draft.type);
  const dropoff = draft.type === 'tour' ? null : draft.dropoff;
  const outsideField = getServiceAreaError(cities, draft.pickup, dropoff);

  function getPlaceholder(field: AddressField): string {
    return t(
      isLocating && field === ownField ? 'location.locating' : getPlaceholderKey(draft.type, field),
    );
  }

  function getError(field: AddressField): string | undefined {
    return field === outsideField ? t('address.outsideServiceArea') : undefined;
  }

  function openSearch(field: AddressField) {
    if (field === ownField) return navigation.navigate('AddressSearch', { field });
    if (!hasCard) return navigation.navigate('Card');
    // A tour has no drop-off, so asking for one starts a ride.
    if (draft.type === 'tour') setOrderType('ride');
    navigation.navigate('AddressSearch', { field, continuesToOrder: true });
  }

  return (
    <RouteCard
      variant="floating"
      disabled={isOffline}
      pickup={draft.pickup?.address ?? null}
      dropoff={dropoff?.address ?? null}
      pickupPlaceholder={getPlaceholder('pickup')}
      dropoffPlaceholder={getPlaceholder('dropoff')}
      pickupError={getError('pickup')}
      dropoffError={getError('dropoff')}
      dropoffTrailing={ownField === 'pickup' && <Icon name="magnify" color="textSecondary" />}
      onPressPickup={() => openSearch('pickup')}
      onPressDropoff={() => openSearch('dropoff')}
    />
  );
}
