export { MapScreen } from './MapScreen';
export { Sheet } from './Sheet';
export { SheetTextInput } from './SheetTextInput';
