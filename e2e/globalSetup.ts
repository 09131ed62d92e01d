import { request } from '@playwright/test';

import { Api } from './fixtures/api';

/** Tests share Lyon, where an automatic offer would send one test's order to another's driver. */
export default async function disableSharedCityDispatch(): Promise<void> {
  const requestContext = await request.newContext();
  const api = new Api(requestContext);
  const cities = await api.get<{ id: string; name: string }[]>(null, '/cities');
  const lyon = cities.find((city) => city.name === 'Lyon');
  const operator = await api.createAccount('support');
  await api.put(operator, `/support/cities/${lyon?.id}/dispatch`, { autoDispatch: false });
  await requestContext.dispose();
}
