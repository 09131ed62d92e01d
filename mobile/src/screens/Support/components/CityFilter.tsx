import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { listStaffCitiesOptions } from '@/api/generated/@tanstack/react-query.gen';

import { Select } from './Select';

interface CityFilterProps {
  /** Undefined selects every city. */
  cityId: string | undefined;
  onChange: (cityId: string | undefined) => void;
}

export function CityFilter({ cityId, onChange }: CityFilterProps) {
  const { t } = useTranslation('support');
  const { data: cities = [] } = useQuery(listStaffCitiesOptions());
  return (
    <Select
      label={t('city')}
      options={[
        { value: '', label: t('allCities') },
        ...cities.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={cityId ?? ''}
      onChange={(value) => onChange(value || undefined)}
    />
  );
}
