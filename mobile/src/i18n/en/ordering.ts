import type { ordering as french } from '../fr/ordering';

export const ordering: typeof french = {};
