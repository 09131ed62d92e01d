import { fireEvent, screen } from '@testing-library/react-native';

import cities from '@/api/generated/cities.json';
import { useDevicePositionStore } from '@/stores/devicePosition';
import { useOrderDraftStore } from '@/stores/orderDraft';
import { BELLECOUR, getDraft, LOUVRE, setUpAddressScreens } from '@/testing/addresses';
import { renderScreen } from '@/testing/renderScreen';

import { CityPickerScreen } from './CityPickerScreen';

beforeEach(() => {
  setUpAddressScreens();
  useDevicePositionStore.setState({ result: { status: 'allowed', position: BELLECOUR } });
  useOrderDraftStore.getState().setDeviceAddress(BELLECOUR);
});

function renderPicker() {
  renderScreen(CityPickerScreen, { previousRoute: 'Home' });
}

test('lists the nearest city first', () => {
  renderPicker();

  const [, firstRow] = screen.getAllByRole('button');

  expect(firstRow).toHaveTextContent('LyonYou are here');
});

test('lists the cities alphabetically, without distances, far from all of them', () => {
  useDevicePositionStore.setState({
    result: { status: 'allowed', position: { lat: 40.7, lon: -74 } },
  });
  renderPicker();

  const [, firstRow] = screen.getAllByRole('button');

  expect(firstRow).toHaveTextContent('Aix-en-Provence');
});

test.each(['st etienne', ' SAINT-ÉTIENNE '])('finds Saint-Étienne from "%s"', (query) => {
  renderPicker();

  fireEvent.changeText(screen.getByLabelText('Search for a city'), query);

  expect(screen.getByText('Saint-Étienne')).toBeOnTheScreen();
  expect(screen.queryByText('Paris')).toBeNull();
});

test('says when a city is not served', () => {
  renderPicker();

  fireEvent.changeText(screen.getByLabelText('Search for a city'), 'Guéret');

  expect(screen.getByText('Cabriole does not serve this city yet')).toBeOnTheScreen();
});

test('selects another city without the pickup of the previous one', () => {
  renderPicker();

  fireEvent.press(screen.getByText('Paris'));

  expect(useOrderDraftStore.getState()).toMatchObject({
    selectedCityId: cities.find(({ name }) => name === 'Paris').id,
    draft: { pickup: null },
  });
});

test('restores the position as pickup in the city of the device', () => {
  useOrderDraftStore.getState().setAddress('pickup', LOUVRE);
  renderPicker();

  fireEvent.press(screen.getByText('Lyon'));

  expect(getDraft().pickup).toEqual(BELLECOUR);
});
