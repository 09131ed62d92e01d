import type { ReactNode } from 'react';

import type { IconName } from '@/components/Icon';

/** One entry of the side navigation and its route. */
export interface ConsolePage {
  /** Route name. */
  name: string;
  /** URL pattern; a route parameter that it does not name goes to the query string. */
  path: string;
  icon: IconName;
  getLabel: () => string;
  component: (props: never) => ReactNode;
}
