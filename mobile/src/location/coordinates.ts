export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Address extends Coordinates {
  address: string;
}

const METERS_PER_DEGREE = 111_195;

/** Equirectangular approximation: within 0.1% at city scale, and enough to rank distant cities. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const meanLatitudeRadians = (((from.lat + to.lat) / 2) * Math.PI) / 180;
  const eastDegrees = (to.lon - from.lon) * Math.cos(meanLatitudeRadians);
  return Math.hypot(eastDegrees, to.lat - from.lat) * METERS_PER_DEGREE;
}

export function isSamePosition(first: Coordinates, second: Coordinates): boolean {
  return first.lat === second.lat && first.lon === second.lon;
}

/** Drops every other field of `source`, because request schemas refuse unknown fields. */
export function toAddress({ address, lat, lon }: Address): Address {
  return { address, lat, lon };
}

/** Returns `position` as query parameters. Without `position`, the query must be disabled. */
export function toPointQuery(position: Coordinates | null | undefined): Coordinates {
  return { lat: position?.lat ?? NaN, lon: position?.lon ?? NaN };
}
