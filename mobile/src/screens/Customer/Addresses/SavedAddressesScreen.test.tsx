import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildAddressResult,
  DUQUESNE,
  PART_DIEU,
  SAVED_HOME,
  setUpAddressScreens,
} from '@/testing/addresses';
import { renderScreen } from '@/testing/renderScreen';
import { mockError, mockGet, mockRequest } from '@/testing/server';

import { EditSavedAddressScreen } from './EditSavedAddressScreen';
import { SavedAddressesScreen } from './SavedAddressesScreen';

beforeEach(() => {
  setUpAddressScreens();
  mockGet('/me/addresses', [SAVED_HOME]);
  mockGet('/geo/search', [buildAddressResult(PART_DIEU)]);
});

function renderList() {
  return renderScreen(SavedAddressesScreen, {
    otherRoutes: { EditSavedAddress: EditSavedAddressScreen },
  }).navigation;
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function chooseAddress() {
  fireEvent.changeText(screen.getByLabelText('Address'), 'part dieu');
  await pressButton(/Gare Part-Dieu/);
}

describe('list', () => {
  test('explains saved addresses when there is none', async () => {
    mockGet('/me/addresses', []);

    renderList();

    expect(await screen.findByText('Your rides in two taps')).toBeOnTheScreen();
  });

  test('shows a failure instead of an empty list', async () => {
    mockError('get', '/me/addresses', 503, 'service_unavailable');

    renderList();

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('new address', () => {
  let navigation;

  beforeEach(async () => {
    navigation = renderList();
    await pressButton('Add an address');
  });

  test('saves an address under its own label and lists it', async () => {
    const expectedBody = { kind: 'other', label: 'School', ...PART_DIEU };
    const requestBodies = mockRequest('post', '/me/addresses', {});
    fireEvent.press(screen.getByRole('radio', { name: 'Other' }));
    fireEvent.changeText(screen.getByLabelText('Name'), ' School ');
    await chooseAddress();
    mockGet('/me/addresses', [SAVED_HOME, { id: 'school', ...expectedBody }]);

    await pressButton('Save');

    expect(await screen.findByText('School')).toBeOnTheScreen();
    expect(requestBodies).toEqual([expectedBody]);
  });

  test('requires an address from the results', async () => {
    fireEvent.changeText(screen.getByLabelText('Address'), 'pa');

    await pressButton('Save');

    expect(await screen.findByText(/choose it from the list/)).toBeOnTheScreen();
  });

  test('requires a label for another kind of address', async () => {
    fireEvent.press(screen.getByRole('radio', { name: 'Other' }));
    await chooseAddress();

    await pressButton('Save');

    await waitFor(() => expect(screen.getByLabelText('Name')).toHaveProp('aria-invalid', true));
  });

  test('warns before replacing the home address', () => {
    fireEvent.press(screen.getByRole('radio', { name: 'Home' }));

    expect(screen.getByText(`This will replace ${DUQUESNE.address}.`)).toBeOnTheScreen();
  });

  test('keeps the input when saving fails', async () => {
    mockError('post', '/me/addresses', 409, 'too_many_saved_addresses');
    await chooseAddress();

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByLabelText('Address')).toHaveDisplayValue(PART_DIEU.address);
  });

  test('asks before discarding the input', async () => {
    await chooseAddress();

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    expect(navigation.getCurrentRoute().name).toBe('EditSavedAddress');
  });
});

describe('existing address', () => {
  beforeEach(async () => {
    renderList();
    await pressButton(/8 rue Duquesne/);
  });

  test('updates the address', async () => {
    const requestBodies = mockRequest('put', `/me/addresses/${SAVED_HOME.id}`, {});
    await chooseAddress();

    await pressButton('Save');

    await screen.findByText('Saved addresses');
    expect(requestBodies).toMatchObject([{ kind: 'home', ...PART_DIEU }]);
  });

  test('deletes the address after confirmation', async () => {
    mockRequest('delete', `/me/addresses/${SAVED_HOME.id}`);
    await pressButton('Delete the address');
    // Set last, because the form's own refetch may still be pending and would remove the address.
    mockGet('/me/addresses', []);

    await pressButton('Delete');

    expect(await screen.findByText('Your rides in two taps')).toBeOnTheScreen();
  });
});
