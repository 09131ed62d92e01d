import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { signOut } from '@/api/session';
import { downloadAndShareFile } from '@/api/shareFile';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { showToast } from '@/components/Toast';
import type { CustomerScreenProps } from '@/navigation/types';
import { AccountSettings } from '@/screens/Account/AccountSettings';
import { IdentityCard } from '@/screens/Account/IdentityCard';
import { useCurrentUser } from '@/stores/session';
import { useTheme } from '@/theme';
import { formatCard } from '@/utils/card';
import { formatPhone } from '@/utils/phone';

export function ProfileScreen({ navigation }: CustomerScreenProps<'Profile'>) {
  const { t } = useTranslation(['profile', 'common']);
  const { colors } = useTheme();
  const { phone, card } = useCurrentUser();
  const dataExport = useMutation({
    mutationFn: () =>
      downloadAndShareFile({
        path: '/me/export',
        fileName: t('export.fileName'),
        mimeType: 'application/json',
      }),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });

  return (
    <Screen testID="profile-screen" title={t('title')}>
      <IdentityCard />
      <View>
        <ListRow
          icon="account-outline"
          title={t('details.title')}
          subtitle={formatPhone(phone)}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ListRow
          icon="credit-card-outline"
          title={t('card.title')}
          subtitle={card ? formatCard(card) : t('card.none')}
          onPress={() => navigation.navigate('Card')}
        />
        <AccountSettings />
      </View>
      <SectionTitle>{t('dataSection')}</SectionTitle>
      <View>
        <ListRow
          icon="tray-arrow-down"
          title={t('export.title')}
          subtitle={t('export.subtitle')}
          disabled={dataExport.isPending}
          trailing={
            dataExport.isPending ? (
              <ActivityIndicator color={colors.accent} aria-hidden />
            ) : undefined
          }
          onPress={() => dataExport.mutate()}
        />
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </View>
      <Button
        label={t('common:actions.signOut')}
        icon="logout"
        variant="secondary"
        onPress={signOut}
      />
    </Screen>
  );
}
