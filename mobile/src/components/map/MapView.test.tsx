import polyline from '@mapbox/polyline';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Dimensions, Platform } from 'react-native';
import { mapCommands } from 'react-native-maps';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { BELLECOUR, PART_DIEU } from '@/testing/addresses';
import { renderWithProviders } from '@/testing/renderScreen';

import { MapView, OrderMarker, RouteLine, VehicleMarker, ZonePolygon } from '.';
import { GLIDE_DURATION_MS } from './constants';

function renderMap(props = {}) {
  const buildMap = (overrides = {}) => (
    <MapView camera={{ center: BELLECOUR }} {...props} {...overrides} />
  );
  renderWithProviders(buildMap());
  fireEvent(screen.getByTestId('map'), 'mapReady');
  return (overrides) => screen.rerender(buildMap(overrides));
}

function getRegion() {
  return mapCommands.animateToRegion.mock.lastCall[0];
}

afterEach(() => jest.useRealTimers());

describe('camera', () => {
  test('fits every point into the region', () => {
    renderMap({ camera: { points: [BELLECOUR, PART_DIEU] }, padding: { bottom: 300 } });

    const { latitude, longitude, latitudeDelta, longitudeDelta } = getRegion();
    for (const { lat, lon } of [BELLECOUR, PART_DIEU]) {
      expect(Math.abs(lat - latitude)).toBeLessThan(latitudeDelta / 2);
      expect(Math.abs(lon - longitude)).toBeLessThan(longitudeDelta / 2);
    }
  });

  test('shows France, not 0,0, without any point', () => {
    renderMap({ camera: { points: [] } });

    expect(getRegion().latitude).toBeCloseTo(46.7);
  });

  test('does not move for an equal camera', () => {
    const updateProps = renderMap();

    updateProps({ camera: { center: { ...BELLECOUR } } });

    expect(mapCommands.animateToRegion).toHaveBeenCalledTimes(1);
  });

  test('stops following after the user pans', () => {
    const updateProps = renderMap({ cameraKey: 'approach' });

    fireEvent(screen.getByTestId('map'), 'panDrag');
    updateProps({ camera: { center: PART_DIEU } });

    expect(getRegion().latitude).toBe(BELLECOUR.lat);
  });

  test('follows again when the camera key changes', () => {
    const updateProps = renderMap({ cameraKey: 'approach' });

    fireEvent(screen.getByTestId('map'), 'panDrag');
    updateProps({ camera: { center: PART_DIEU }, cameraKey: 'trip' });

    expect(getRegion().latitude).toBe(PART_DIEU.lat);
  });

  test('returns to the camera on recenter', () => {
    const ref = createRef();
    renderMap({ ref });

    fireEvent(screen.getByTestId('map'), 'panDrag');
    ref.current.recenter();

    expect(mapCommands.animateToRegion).toHaveBeenCalledTimes(2);
  });
});

describe('native map', () => {
  test('applies the camera again when the map is recreated', () => {
    renderMap();

    fireEvent(screen.getByTestId('map'), 'mapReady');

    expect(mapCommands.animateToRegion).toHaveBeenCalledTimes(2);
  });

  test('never receives a padding as tall as itself', () => {
    const { height } = Dimensions.get('window');

    renderMap({ padding: { top: height * 0.6, bottom: height * 0.45 } });

    const { top, bottom } = screen.getByTestId('map').props.mapPadding;
    expect(top + bottom).toBeLessThan(height);
  });

  test('receives a padding without the safe area on iOS only', () => {
    renderWithProviders(
      <SafeAreaInsetsContext value={{ top: 59, bottom: 34, left: 0, right: 0 }}>
        <MapView camera={{ center: BELLECOUR }} padding={{ top: 100, bottom: 300 }} />
      </SafeAreaInsetsContext>,
    );

    expect(screen.getByTestId('map').props.mapPadding).toMatchObject(
      Platform.select({ ios: { top: 41, bottom: 266 }, android: { top: 100, bottom: 300 } }),
    );
  });
});

describe('children', () => {
  test('glides a vehicle to its new position', () => {
    jest.useFakeTimers();
    const updateProps = renderMap({ children: <VehicleMarker position={BELLECOUR} /> });

    updateProps({ children: <VehicleMarker position={PART_DIEU} /> });
    act(() => jest.advanceTimersByTime(GLIDE_DURATION_MS + 100));

    const longitudes = mapCommands.setCoordinates.mock.calls.map(([{ longitude }]) => longitude);
    expect(longitudes[0]).toBeCloseTo(BELLECOUR.lon, 2);
    expect(longitudes.at(-1)).toBe(PART_DIEU.lon);
  });

  test('exposes an order marker as a button', () => {
    const onPress = jest.fn();
    renderMap({
      children: <OrderMarker position={BELLECOUR} accessibilityLabel="K7M-4QD" onPress={onPress} />,
    });

    fireEvent.press(screen.getByRole('button', { name: 'K7M-4QD' }));

    expect(onPress).toHaveBeenCalled();
  });

  test('draws a route from an encoded polyline', () => {
    const geometry = polyline.encode([BELLECOUR, PART_DIEU].map(({ lat, lon }) => [lat, lon]));

    renderMap({ children: <RouteLine geometry={geometry} /> });

    expect(screen.getByTestId('route-line')).toHaveProp('coordinates', [
      { latitude: BELLECOUR.lat, longitude: BELLECOUR.lon },
      { latitude: PART_DIEU.lat, longitude: PART_DIEU.lon },
    ]);
  });

  test('draws each polygon of a MultiPolygon', () => {
    const ring = [BELLECOUR, PART_DIEU, BELLECOUR].map(({ lat, lon }) => [lon, lat]);

    renderMap({
      children: <ZonePolygon zone={{ type: 'MultiPolygon', coordinates: [[ring], [ring]] }} />,
    });

    expect(screen.getAllByTestId('zone-polygon')).toHaveLength(2);
  });
});
