import type { admin as french } from '../fr/admin';

export const admin: typeof french = {};
