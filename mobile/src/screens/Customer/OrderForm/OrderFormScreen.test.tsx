import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import bundledCities from '@/api/generated/cities.json';
import { useOrderDraftStore } from '@/stores/orderDraft';
import { setOffline } from '@/testing/connectivity';
import { fillFields, pressButton } from '@/testing/forms';
import { dropoff, getInstant, setDraft } from '@/testing/orders';
import { renderScreen } from '@/testing/renderScreen';
import { mockGet } from '@/testing/server';

import { OrderFormScreen } from './OrderFormScreen';

const REQUIRED_ERROR = 'This field is required.';

function renderForm(draft = {}) {
  mockGet('/cities', bundledCities);
  setDraft(draft);
  return renderScreen(OrderFormScreen, { otherRoutes: ['Quote', 'AddressSearch'] });
}

function getDraft() {
  return useOrderDraftStore.getState().draft;
}

test.each([
  ['ride', ['Passengers']],
  ['child', ['The child', 'The adult waiting at the drop-off', 'Passengers']],
  ['delivery', ['Parcel size', 'The recipient']],
  ['pickup', ['Parcel size', 'The recipient']],
  ['tour', ['Length of the tour', 'Passengers']],
])('shows only the sections of a %s', (type, expectedSections) => {
  renderForm({ type });
  const [, ...sections] = screen.getAllByRole('heading');
  expect(sections.map((section) => section.props.children)).toEqual(expectedSections);
});

test('opens the quote of a tour without a drop-off', async () => {
  const { navigation } = renderForm({ type: 'tour', dropoff: null });
  pressButton('See the price');
  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Quote'));
});

test('refuses a child escort without a meet contact', async () => {
  const { navigation } = renderForm({ type: 'child', childName: 'Léa' });
  pressButton('See the price');
  expect(await screen.findAllByText(REQUIRED_ERROR)).toHaveLength(2);
  expect(navigation.getCurrentRoute()?.name).toBe('Tested');
});

test('clears the drop-off error once the search has set an address', async () => {
  renderForm({ dropoff: null });
  pressButton('See the price');
  await screen.findByText(REQUIRED_ERROR);
  act(() => useOrderDraftStore.getState().setAddress('dropoff', dropoff));
  await waitFor(() => expect(screen.queryByText(REQUIRED_ERROR)).toBeNull());
});

test('names a missing address, which may be scrolled out of view', async () => {
  renderForm({ dropoff: null });
  pressButton('See the price');
  expect(await screen.findByText(`Drop-off: ${REQUIRED_ERROR}`)).toBeOnTheScreen();
});

test('disables the button for a drop-off outside the service area', () => {
  renderForm({ dropoff: { address: 'Eurexpo', lat: 45.7315, lon: 4.949 } });
  expect(screen.getByText('Outside service area')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'See the price' })).toBeDisabled();
});

test('writes each change to the draft', async () => {
  renderForm({ type: 'delivery' });
  fillFields({ Name: 'Nadia Roux', Phone: '06 12' });
  fireEvent.press(screen.getByRole('radio', { name: 'L, Up to 40 kg' }));
  await waitFor(() =>
    expect(getDraft()).toMatchObject({
      recipientName: 'Nadia Roux',
      recipientPhone: '06 12',
      parcelSize: 'L',
    }),
  );
});

test('restores the note of the draft', () => {
  renderForm({ note: 'Door code 12A' });
  expect(screen.getByLabelText('Note for the driver')).toHaveDisplayValue('Door code 12A');
});

test('shows a code that was entered on the quote', async () => {
  renderForm();
  act(() => useOrderDraftStore.getState().updateDraft({ discountCode: 'BIENVENUE' }));
  expect(await screen.findByDisplayValue('BIENVENUE')).toBeOnTheScreen();
});

test('proposes a valid time for a later order', async () => {
  renderForm();
  fireEvent.press(screen.getByRole('radio', { name: 'Later' }));
  await screen.findByRole('button', { name: /^Date and time/ });
  expect(Date.parse(getDraft().scheduledAt!)).toBeGreaterThan(Date.now() + 15 * 60_000);
});

test('refuses a time that has become too soon', async () => {
  renderForm({ scheduledAt: getInstant(600) });
  pressButton('See the price');
  expect(await screen.findByText('Choose a time at least 15 minutes from now.')).toBeOnTheScreen();
});

test.each(['2027-03-26T07:00:00Z', '2027-03-29T06:00:00Z'])('shows %s as 08:00', (scheduledAt) => {
  renderForm({ scheduledAt });
  expect(screen.getByRole('radio', { name: /, 08:00$/ })).toBeChecked();
});

test('is disabled offline', () => {
  renderForm({ type: 'delivery' });
  setOffline();
  expect(screen.getByLabelText('Name').props.readOnly).toBe(true);
  expect(screen.getByRole('button', { name: 'See the price' })).toBeDisabled();
});

test('does not write a confirmed order back to the draft that was reset', () => {
  renderForm({ type: 'delivery', recipientName: 'Nadia Roux', note: 'Door code 1234' });

  act(() => useOrderDraftStore.getState().resetDraft());

  expect(getDraft()).toMatchObject({ type: 'ride', recipientName: '', note: '' });
});
