import type { StaffCity } from '@/api/generated';
import { calculateDistanceM, type Coordinates } from '@/location/coordinates';
import { calculateBounds, getZonePoints } from '@/location/geometry';

function calculateDiagonalM(points: Coordinates[]): number {
  const { southWest, northEast } = calculateBounds(points);
  return calculateDistanceM(southWest, northEast);
}

/**
 * Returns the cities whose labels do not overlap on a map whose diagonal holds `labelCapacity` of
 * them. Among neighbours, the most orders win, then the largest zone.
 */
export function selectLabelledCities(
  cities: StaffCity[],
  countOrders: (city: StaffCity) => number,
  labelCapacity: number,
): StaffCity[] {
  const minDistanceM = calculateDiagonalM(cities.map(({ center }) => center)) / labelCapacity;
  const getZoneSizeM = ({ zone }: StaffCity) => calculateDiagonalM(getZonePoints(zone));
  const rankedCities = [...cities].sort(
    (first, second) =>
      countOrders(second) - countOrders(first) || getZoneSizeM(second) - getZoneSizeM(first),
  );
  const labelledCities: StaffCity[] = [];
  for (const city of rankedCities) {
    if (
      labelledCities.every(({ center }) => calculateDistanceM(center, city.center) >= minDistanceM)
    ) {
      labelledCities.push(city);
    }
  }
  return labelledCities;
}
