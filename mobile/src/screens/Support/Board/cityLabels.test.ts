import bundledCities from '@/api/generated/cities.json';

import { selectLabelledCities } from './cityLabels';

function listLabelledNames(busyCityName?: string) {
  const cities = bundledCities as Parameters<typeof selectLabelledCities>[0];
  const labelledCities = selectLabelledCities(
    cities,
    ({ name }) => Number(name === busyCityName),
    11,
  );
  return labelledCities.map(({ name }) => name);
}

it('labels the larger of two neighbouring cities', () => {
  expect(listLabelledNames()).toContain('Marseille');
  expect(listLabelledNames()).not.toContain('Aix-en-Provence');
});

it('labels a city that has orders before a larger neighbour', () => {
  expect(listLabelledNames('Aix-en-Provence')).toContain('Aix-en-Provence');
  expect(listLabelledNames('Aix-en-Provence')).not.toContain('Marseille');
});
