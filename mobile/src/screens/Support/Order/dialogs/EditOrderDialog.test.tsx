import { fireEvent, screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '@/testing/forms';
import { buildChildOrder, dropoff, pickup } from '@/testing/orders';
import { mockError, mockGet, mockRequest } from '@/testing/server';

import { mockConsole, ORDER_PATH, renderOrder } from '../../testing/renderBoard';
import { buildSupportOrder } from '../../testing/supportOrders';
import { createEditDraft, rebaseDraft } from './editDraft';

const NOTE_LABEL = 'Note for the driver';
const station = { address: 'Gare Part-Dieu', lat: 45.7606, lon: 4.8594 };
const order = buildSupportOrder();

async function openEditDialog(editedOrder = order) {
  await renderOrder(editedOrder);
  pressButton('Edit');
}

async function pressSave() {
  fireEvent.press(await screen.findByRole('button', { name: 'Save at €12.50' }));
}

beforeEach(() => {
  mockConsole();
  mockGet('/geo/search', [
    { ...station, locality: '69003 Lyon', cityId: 'city-1', isInServiceArea: true },
  ]);
  mockRequest('post', `${ORDER_PATH}/preview`, { ...order, totalCents: 1250 });
});

it('disables Save until something changes', async () => {
  await openEditDialog();

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('chooses the first address when Enter precedes the results', async () => {
  await openEditDialog();
  const input = screen.getByDisplayValue(dropoff.address);

  fireEvent.changeText(input, 'part dieu');
  fireEvent(input, 'submitEditing');

  expect(await screen.findByDisplayValue(station.address)).toBeOnTheScreen();
});

it('says why the time is locked', async () => {
  await openEditDialog(buildSupportOrder({ lockedFields: ['scheduledAt'] }));

  expect(screen.getByText(/the time can no longer change/)).toBeOnTheScreen();
});

it('saves a new address with the total that was shown', async () => {
  const bodies = mockRequest('put', ORDER_PATH, order);
  await openEditDialog();

  fireEvent.changeText(screen.getByDisplayValue(dropoff.address), 'part dieu');
  fireEvent.press(await screen.findByText(station.address));
  await screen.findByText(/^€1\.40 more/);
  await pressSave();

  await screen.findByText(/^Order K7M-4QD updated/);
  const trip = { type: 'ride', passengers: 1, pickup, dropoff: station };
  expect(bodies).toEqual([{ trip, version: 2, expectedTotalCents: 1250 }]);
});

it('refuses an address that was typed but not chosen', async () => {
  await openEditDialog();

  fireEvent.changeText(screen.getByDisplayValue(dropoff.address), 'part dieu');
  pressButton('Save');

  expect(await screen.findByText('Choose an address from the list.')).toBeOnTheScreen();
});

it('asks for the fields of a new type', async () => {
  await openEditDialog();

  fireEvent.press(screen.getByRole('radio', { name: 'Delivery' }));
  pressButton('Save');

  expect(await screen.findAllByText('This field is required.')).toHaveLength(2);
});

it('keeps the price when a phone is reformatted on blur', async () => {
  await openEditDialog();
  fireEvent.press(screen.getByRole('radio', { name: 'Delivery' }));
  fillFields({ Name: 'Nadia Roux', Phone: '04.65.71.01.02' });
  await screen.findByRole('button', { name: 'Save at €12.50' });

  fireEvent(screen.getByLabelText('Phone'), 'blur');

  await screen.findByDisplayValue('04 65 71 01 02');
  expect(screen.getByRole('button', { name: 'Save at €12.50' })).toBeEnabled();
});

it('warns that a new contact phone replaces the hand-over code', async () => {
  await openEditDialog(buildSupportOrder(buildChildOrder()));

  fillFields({ Phone: '04 65 71 09 09' });

  expect(await screen.findByText(/^A new hand-over code/)).toBeOnTheScreen();
});

it('disables the fields that the state locks', async () => {
  await openEditDialog(
    buildSupportOrder({ state: 'in_progress', lockedFields: ['scheduledAt', 'pickup', 'type'] }),
  );

  expect(screen.getByDisplayValue(pickup.address)).toHaveProp('readOnly', true);
  expect(screen.getByRole('radio', { name: 'Later' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: 'Tour' })).toBeDisabled();
});

it('keeps the form when the card declines the new total', async () => {
  mockError('put', ORDER_PATH, 402, 'card_declined');
  await openEditDialog();

  fillFields({ [NOTE_LABEL]: 'Blue door' });
  await pressSave();

  expect(await screen.findByText(/card declined the new total/)).toBeOnTheScreen();
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Blue door');
});

it('shows the new total when the price has changed since its preview', async () => {
  mockError('put', ORDER_PATH, 409, 'price_changed');
  await openEditDialog();
  fillFields({ [NOTE_LABEL]: 'Blue door' });
  await screen.findByRole('button', { name: 'Save at €12.50' });
  mockRequest('post', `${ORDER_PATH}/preview`, { ...order, totalCents: 1300 });

  await pressSave();

  await screen.findByText(/^The price has changed/);
  expect(screen.getByRole('button', { name: 'Save at €13.00' })).toBeOnTheScreen();
});

it('sends a newer version only after the operator has accepted it', async () => {
  mockError('put', ORDER_PATH, 409, 'version_conflict');
  await openEditDialog();
  fillFields({ [NOTE_LABEL]: 'Blue door' });
  mockGet(ORDER_PATH, { ...order, dropoff: station, version: 3 });
  await pressSave();

  await screen.findByText('This order has just changed');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  const bodies = mockRequest('put', ORDER_PATH, order);
  pressButton('Continue from this version');
  await pressSave();

  await screen.findByText(/^Order K7M-4QD updated/);
  expect(bodies).toMatchObject([{ version: 3, trip: { note: 'Blue door', dropoff: station } }]);
});

it('asks before discarding a change', async () => {
  await openEditDialog();

  fillFields({ [NOTE_LABEL]: 'Blue door' });
  pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('drops a change to a field that has become locked when rebasing', () => {
  const draft = { ...createEditDraft(order), pickup: station, passengers: 2 };

  const rebasedDraft = rebaseDraft(draft, order, { ...order, lockedFields: ['pickup'] });

  expect(rebasedDraft).toMatchObject({ pickup, passengers: 2 });
});
