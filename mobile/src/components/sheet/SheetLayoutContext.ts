import { createContext } from 'react';

interface SheetLayout {
  maxHeight: number;
  setSheetHeight: (height: number) => void;
}

/** Provided by `MapScreen` to the `Sheet` inside it. */
export const SheetLayoutContext = createContext<SheetLayout | null>(null);
