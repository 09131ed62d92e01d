import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { type StaffCity, updateCity } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { confirmAction } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { createStyles, spacing } from '@/theme';

import { refreshCityQueries } from './cityCache';
import { TariffList } from './TariffList';
import { ZoneExport } from './ZoneExport';
import { ZoneImport } from './ZoneImport';

function ActivationButton({ city }: { city: StaffCity }) {
  const { t } = useTranslation('admin');
  const mutation = useMutation({
    mutationFn: (active: boolean) => updateCity({ path: { city_id: city.id }, body: { active } }),
    onSuccess: async (_response, active) => {
      await refreshCityQueries(city.id);
      showToast(t(active ? 'cities.activatedToast' : 'cities.pausedToast', { city: city.name }));
    },
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });

  async function confirmPause() {
    const isConfirmed = await confirmAction({
      title: t('cities.pauseTitle', { city: city.name }),
      message: t('cities.pauseMessage'),
      confirmLabel: t('cities.pause'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate(false);
  }

  return (
    <Button
      label={t(city.active ? 'cities.pause' : 'cities.activate')}
      variant={city.active ? 'danger' : 'primary'}
      size="small"
      isLoading={mutation.isPending}
      onPress={city.active ? confirmPause : () => mutation.mutate(true)}
    />
  );
}

export function CityPanel({ city }: { city: StaffCity }) {
  const { t } = useTranslation('admin');
  const styles = useStyles();
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <Text role="heading" variant="title" style={styles.name}>
            {city.name}
          </Text>
          <Badge
            label={t(city.active ? 'cities.active' : 'cities.paused')}
            tone={city.active ? 'accent' : 'warning'}
          />
        </View>
        {!city.active && <Notice tone="warning" message={t('cities.pausedNotice')} />}
        <SectionTitle>{t('zone.title')}</SectionTitle>
        <ZoneExport city={city} />
        <ZoneImport city={city} />
        <SectionTitle>{t('tariffs.title')}</SectionTitle>
        <TariffList city={city} />
      </ScrollView>
      <View style={styles.footer}>
        <ActivationButton city={city} />
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
  footer: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
