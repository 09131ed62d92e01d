import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { BELLECOUR } from '@/testing/addresses';
import { renderWithProviders } from '@/testing/renderScreen';

import { MapScreen, Sheet } from '.';
import { HANDLE_HEIGHT } from './sheetParts';

const PHONE_WINDOW = Dimensions.get('window');

beforeEach(() => Dimensions.set({ window: PHONE_WINDOW }));

function renderSheet(props = {}) {
  renderWithProviders(
    <MapScreen camera={{ center: BELLECOUR }}>
      <Sheet footer={<Button label="Confirm" />} {...props}>
        <Text>Total</Text>
      </Sheet>
    </MapScreen>,
  );
  fireEvent(screen.getByTestId('map'), 'mapReady');
}

/** Fires the layout event of the nearest measured view around `text`. */
function setHeight(text: string, height: number) {
  fireEvent(screen.getByText(text), 'layout', { nativeEvent: { layout: { width: 390, height } } });
}

function getBottomPadding() {
  return screen.getByTestId('map').props.mapPadding.bottom;
}

test('pads the map by the height of the content and the footer', () => {
  renderSheet();

  setHeight('Total', 200);
  setHeight('Confirm', 80);

  expect(getBottomPadding()).toBe(HANDLE_HEIGHT + 280);
});

test('stays shorter than the screen when its content is taller', () => {
  renderSheet();

  setHeight('Total', 5000);

  expect(getBottomPadding()).toBeLessThan(Dimensions.get('window').height);
});

test('offers its details through a button', () => {
  renderSheet({ details: <Text>Note</Text> });

  setHeight('Note', 100);

  expect(screen.getByRole('button', { name: 'Show details' })).toBeCollapsed();
});

test('displays its details in a side panel in a wide window', () => {
  Dimensions.set({ window: { ...PHONE_WINDOW, width: 1440 } });

  renderSheet({ details: <Text>Note</Text> });

  expect(screen.getByText('Note')).toBeOnTheScreen();
  expect(screen.getByTestId('map').props.mapPadding).toMatchObject({ bottom: 0, left: 436 });
});

test('is not a single accessibility element', () => {
  renderSheet();

  expect(screen.queryByLabelText(/bottom sheet/i)).toBeNull();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeOnTheScreen();
});
