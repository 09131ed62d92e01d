export { MapScreen } from './MapScreen';
export { Sheet } from './Sheet';
