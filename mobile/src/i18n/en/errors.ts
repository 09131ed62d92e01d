import type { errors as french } from '../fr/errors';

export const errors: typeof french = {};
