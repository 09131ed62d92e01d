import type { driver as french } from '../fr/driver';

export const driver: typeof french = {};
