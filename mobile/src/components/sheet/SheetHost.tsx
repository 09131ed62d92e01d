// Only browsers need a wrapper around the sheet: see SheetHost.web.tsx.
export { Fragment as SheetHost } from 'react';
