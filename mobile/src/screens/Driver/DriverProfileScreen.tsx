import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { AccountSettings } from '@/screens/Account/AccountSettings';
import { IdentityCard } from '@/screens/Account/IdentityCard';
import { useCurrentUser } from '@/stores/session';
import { formatPhone } from '@/utils/phone';

export function DriverProfileScreen() {
  const { t } = useTranslation('driver');
  const { phone, driver } = useCurrentUser();
  return (
    <Screen testID="driver-profile" title={t('menu.profile')}>
      <IdentityCard />
      <View>
        <ListRow icon="phone-outline" title={t('profile.phone')} value={formatPhone(phone)} />
        <ListRow icon="bicycle-cargo" title={t('profile.vehicle')} value={driver?.vehicleLabel} />
        <ListRow icon="city-variant-outline" title={t('profile.city')} value={driver?.cityName} />
        <Text variant="caption" color="textSecondary">
          {t('profile.editHint')}
        </Text>
      </View>
      <AccountSettings />
    </Screen>
  );
}
