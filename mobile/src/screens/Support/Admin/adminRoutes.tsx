import type { ConsolePage } from '../shell/consolePage';

export const adminPages: ConsolePage[] = [];
