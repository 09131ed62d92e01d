import type { support as french } from '../fr/support';

export const support: typeof french = {};
