import type { ReactNode } from 'react';

/** The screen component of each route in `ParamList`; each declares its own route props. */
export type ScreenMap<ParamList> = Record<keyof ParamList, (props: never) => ReactNode>;
