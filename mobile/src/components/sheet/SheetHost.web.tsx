import './sheet.css';

import type { ReactNode } from 'react';

export function SheetHost({ children }: { children: ReactNode }) {
  return <div className="sheet-host">{children}</div>;
}
