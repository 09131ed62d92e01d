import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** The native commands of every map and marker, for assertions. */
export const mapCommands = {
  animateToRegion: jest.fn(),
  setCoordinates: jest.fn(),
  redraw: jest.fn(),
};

/** Renders its props on a view, so that tests can read them and fire the map's events. */
function NativeComponent({ ref, ...props }) {
  useImperativeHandle(ref, () => mapCommands);
  return <View {...props} />;
}

export const Marker = NativeComponent;
export const Polygon = NativeComponent;
export const Polyline = NativeComponent;
export default NativeComponent;
