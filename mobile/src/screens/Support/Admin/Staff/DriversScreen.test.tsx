import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillFields, pressButton } from '@/testing/forms';
import { mockError, mockGet, mockRequest } from '@/testing/server';
import { buildUser } from '@/testing/users';

import { buildCity, buildFleetDriver, buildStaffMember } from '../testing/builders';
import {
  buildPage,
  confirmDialog,
  describeQueryStates,
  pressWhenShown,
  recordQueries,
  renderAdminScreen,
  selectOption,
} from '../testing/helpers';
import { DriversScreen } from './DriversScreen';

const busyDriver = buildFleetDriver({
  id: 'karim',
  firstName: 'Karim',
  lastName: 'Benali',
  phone: '+33612340044',
  vehicleLabel: 'Cyclo 12',
  activeOrderId: 'order-1',
  activeOrderReference: 'K7M-4QD',
});
const driverAccount = buildStaffMember({
  role: 'driver',
  driver: { vehicleLabel: 'Cyclo 3', cityId: 'lyon', cityName: 'Lyon' },
});

beforeEach(() => {
  mockGet('/support/cities', [buildCity(), buildCity({ id: 'nice', name: 'Nice' })]);
  mockGet('/support/drivers', [buildFleetDriver(), busyDriver]);
  mockGet('/admin/staff', buildPage(driverAccount));
});

describe('fleet', () => {
  describeQueryStates(DriversScreen, '/support/drivers', 'Inès Moreau');

  test('shows the duty, vehicle, city, phone and position age of a driver', async () => {
    renderAdminScreen(DriversScreen);

    await screen.findAllByText('Lyon');
    expect(await screen.findByTestId('row-ines')).toHaveTextContent(
      /Inès MoreauCyclo 7FreeLyon06 12 34 00 07\d+ s ago/,
    );
    expect(screen.getByText('On duty: 2 of 2 · On an order: 1')).toBeOnTheScreen();
  });

  test('shows the age of a stale position in minutes', async () => {
    const lastFixAt = new Date(Date.now() - 5 * 60_000).toISOString();
    mockGet('/support/drivers', [buildFleetDriver({ lastFixAt })]);
    renderAdminScreen(DriversScreen);

    expect(await screen.findByText('5 min ago')).toBeOnTheScreen();
  });

  test('opens the active order', async () => {
    const { navigation } = renderAdminScreen(DriversScreen, { otherRoutes: ['Board'] });

    fireEvent.press(await screen.findByRole('link', { name: 'Open order K7M-4QD' }));

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Board',
      params: { orderId: 'order-1' },
    });
  });

  test.each(['INES', 'cyclo 7', '06.12.34.00.07', '+33 6 12 34 00 07'])(
    'finds a driver by "%s"',
    async (search) => {
      renderAdminScreen(DriversScreen);
      await screen.findByText('Karim Benali');

      fillFields({ 'Name, phone or vehicle': search });

      expect(screen.getByText('Inès Moreau')).toBeOnTheScreen();
      expect(screen.queryByText('Karim Benali')).toBeNull();
    },
  );

  test('requests the drivers of the selected city', async () => {
    const queries = recordQueries('/support/drivers', []);
    renderAdminScreen(DriversScreen);
    await screen.findByText('No drivers');

    selectOption('City', 'nice');

    await waitFor(() => expect(queries.at(-1)).toEqual({ cityId: 'nice' }));
  });

  test('gives an operator the fleet without account management', async () => {
    const user = buildUser({ role: 'support' });
    renderAdminScreen(DriversScreen, { user, params: { view: 'accounts' } });

    await screen.findByText('Inès Moreau');
    expect(screen.queryByText('Invite a driver')).toBeNull();
    expect(screen.queryByText('Accounts')).toBeNull();
  });
});

describe('accounts', () => {
  beforeEach(async () => {
    renderAdminScreen(DriversScreen, { params: { view: 'accounts' } });
    await screen.findByText('Hugo Petit');
  });

  function selectLastCity(value: string) {
    fireEvent(screen.getAllByLabelText('City').at(-1)!, 'change', { target: { value } });
  }

  test('requires every field of an invitation', async () => {
    pressButton('Invite a driver');
    pressButton('Send the invitation');

    expect(await screen.findAllByText('This field is required.')).toHaveLength(6);
  });

  test('starts an invitation with the filtered city', async () => {
    selectLastCity('nice');

    pressButton('Invite a driver');

    expect(screen.getAllByLabelText('City').at(-1)).toHaveProp('value', 'nice');
  });

  test('moves a driver to another vehicle and city', async () => {
    const bodies = mockRequest('patch', '/admin/staff/hugo', driverAccount);

    pressButton('Manage Hugo Petit');
    fillFields({ Vehicle: ' Cyclo 9 ' });
    selectLastCity('nice');
    pressButton('Save');

    await screen.findByText('Hugo Petit’s account is updated');
    expect(bodies).toMatchObject([{ role: 'driver', vehicleLabel: 'Cyclo 9', cityId: 'nice' }]);
  });

  test('says what to do when the driver to suspend has an active order', async () => {
    mockError('post', '/admin/staff/hugo/suspend', 409, 'driver_has_active_order');

    await pressWhenShown('Manage Hugo Petit');
    pressButton('Suspend');
    confirmDialog('Suspend');

    expect(await screen.findByText(/Assign it to another driver/)).toBeOnTheScreen();
  });
});
