import {
  getCityQueryKey,
  listCitiesQueryKey,
  listStaffCitiesQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';

import { refreshQueries } from '../queries';

export function refreshCityQueries(cityId: string): Promise<void> {
  return refreshQueries(
    getCityQueryKey({ path: { city_id: cityId } }),
    listStaffCitiesQueryKey(),
    listCitiesQueryKey(),
  );
}
