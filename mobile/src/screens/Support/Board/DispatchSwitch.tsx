import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { StaffCity } from '@/api/generated';
import {
  listStaffCitiesQueryKey,
  updateCityDispatchMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';
import { Switch } from '@/components/Switch';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';

export function DispatchSwitch({ city }: { city: StaffCity }) {
  const { t } = useTranslation('support');
  const update = useMutation({
    ...updateCityDispatchMutation(),
    onSuccess: ({ name, autoDispatch }) =>
      showToast(t(autoDispatch ? 'dispatch.enabled' : 'dispatch.disabled', { city: name })),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
    onSettled: () => queryClient.invalidateQueries({ queryKey: listStaffCitiesQueryKey() }),
  });
  return (
    <Switch
      label={t('dispatch.label')}
      value={update.isPending ? update.variables.body.autoDispatch : city.autoDispatch}
      onValueChange={(autoDispatch) => {
        if (!update.isPending)
          update.mutate({ path: { city_id: city.id }, body: { autoDispatch } });
      }}
    />
  );
}

/** Names the cities where orders wait for an operator, while no single city is selected. */
export function DispatchSummary({ cities }: { cities: StaffCity[] }) {
  const { t } = useTranslation('support');
  const names = cities.filter((city) => city.active && !city.autoDispatch).map(({ name }) => name);
  return (
    <Text
      variant="caption"
      color={names.length > 0 ? 'warning' : 'textSecondary'}
      numberOfLines={2}
      style={styles.summary}
    >
      {names.length > 0
        ? t('dispatch.manualCities', { cities: names.join(', ') })
        : t('dispatch.allAutomatic')}
    </Text>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1 } });
