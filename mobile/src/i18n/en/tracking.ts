import type { tracking as french } from '../fr/tracking';

export const tracking: typeof french = {};
