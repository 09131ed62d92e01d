import type { ReactNode } from 'react';

export interface SheetProps {
  children: ReactNode;
  /** Stays visible under the content while it scrolls. */
  footer?: ReactNode;
  /** Revealed by a swipe up or a press on the handle. */
  details?: ReactNode;
  testID?: string;
}
