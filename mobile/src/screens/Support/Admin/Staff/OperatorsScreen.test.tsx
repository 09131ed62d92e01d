import { screen, waitFor } from '@testing-library/react-native';

import type { StaffMember } from '@/api/generated';
import { fillFields, pressButton } from '@/testing/forms';
import { mockError, mockGet, mockRequest } from '@/testing/server';

import { buildStaffMember } from '../testing/builders';
import {
  adminUser,
  buildPage,
  confirmDialog,
  describeQueryStates,
  pressWhenShown,
  recordQueries,
  renderAdminScreen,
  selectOption,
} from '../testing/helpers';
import { OperatorsScreen } from './OperatorsScreen';

beforeEach(() => mockGet('/admin/staff', buildPage(buildStaffMember())));

async function openInvitation() {
  renderAdminScreen(OperatorsScreen);
  await screen.findByText('Hugo Petit');
  pressButton('Invite an operator');
  fillFields({
    'First name': 'Lina',
    'Last name': 'Faure',
    Email: ' Lina@Example.com ',
    Phone: '06.12.34.00.21',
  });
}

async function openMember(overrides: Partial<StaffMember> = {}) {
  mockGet('/admin/staff', buildPage(buildStaffMember(overrides)));
  renderAdminScreen(OperatorsScreen);
  await pressWhenShown('Manage Hugo Petit');
}

describeQueryStates(OperatorsScreen, '/admin/staff', 'Hugo Petit');

test('shows the email, role, phone and status of an operator', async () => {
  renderAdminScreen(OperatorsScreen);

  expect(await screen.findByTestId('row-hugo')).toHaveTextContent(
    /hugo@example.comOperator06 12 34 00 12Active/,
  );
});

test('searches on the server and says when nothing matches', async () => {
  const queries = recordQueries('/admin/staff', buildPage());
  renderAdminScreen(OperatorsScreen);
  await screen.findByText('No accounts');

  fillFields({ 'Name or email': ' zoé ' });

  await screen.findByText('No results');
  await waitFor(() => expect(queries.at(-1)).toMatchObject({ search: 'zoé' }));
});

test('appends the next page', async () => {
  mockGet('/admin/staff', { items: [buildStaffMember()], nextCursor: 'page-2' });
  renderAdminScreen(OperatorsScreen);
  await screen.findByText('Hugo Petit');
  const nextPage = buildPage(buildStaffMember({ id: 'lina', firstName: 'Lina' }));
  const queries = recordQueries('/admin/staff', nextPage);

  pressButton(/more/);

  await screen.findByText('Lina Petit');
  expect(screen.getByText('Hugo Petit')).toBeOnTheScreen();
  expect(queries).toMatchObject([{ cursor: 'page-2' }]);
});

test('invites an administrator and lists the new account', async () => {
  const invitedMember = buildStaffMember({ firstName: 'Lina', status: 'invited' });
  const bodies = mockRequest('post', '/admin/staff', invitedMember);
  await openInvitation();
  mockGet('/admin/staff', buildPage(invitedMember));

  selectOption('Role', 'admin');
  pressButton('Send the invitation');

  await screen.findByText('Invitation sent to lina@example.com');
  expect(screen.getByText('Invited')).toBeOnTheScreen();
  expect(bodies).toEqual([
    {
      role: 'admin',
      firstName: 'Lina',
      lastName: 'Faure',
      email: 'lina@example.com',
      phone: '+33612340021',
      language: 'fr',
    },
  ]);
});

test('keeps the typed invitation when its email is already used', async () => {
  mockError('post', '/admin/staff', 409, 'email_already_used', { email: 'already_exists' });
  await openInvitation();

  pressButton('Send the invitation');

  await screen.findByText('This is already in use.');
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Lina');
});

test('asks before discarding a typed invitation', async () => {
  await openInvitation();

  pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('shows the refusal to demote the last administrator', async () => {
  mockError('patch', '/admin/staff/hugo', 409, 'last_admin');
  await openMember({ role: 'admin' });

  selectOption('Role', 'support');
  pressButton('Save');

  expect(await screen.findByText('At least one administrator must remain.')).toBeOnTheScreen();
});

test('suspends an account after confirmation', async () => {
  mockRequest('post', '/admin/staff/hugo/suspend', buildStaffMember({ status: 'suspended' }));
  await openMember();

  pressButton('Suspend');
  confirmDialog('Suspend');

  expect(await screen.findByText('This account can no longer sign in.')).toBeOnTheScreen();
});

test('reinstates a suspended account', async () => {
  mockRequest('post', '/admin/staff/hugo/reinstate', buildStaffMember());
  await openMember({ status: 'suspended' });

  pressButton('Reinstate');

  expect(await screen.findByText('This account can sign in.')).toBeOnTheScreen();
});

test('resends a pending invitation', async () => {
  mockRequest('post', '/admin/staff/hugo/invitation', buildStaffMember({ status: 'invited' }));
  await openMember({ status: 'invited' });

  pressButton('Resend the invitation');

  expect(await screen.findByText('Invitation sent to hugo@example.com')).toBeOnTheScreen();
});

test('does not offer to suspend the signed-in administrator', async () => {
  await openMember({ id: adminUser.id, role: 'admin' });

  expect(screen.getByText('This account can sign in.')).toBeOnTheScreen();
  expect(screen.queryByText('Suspend')).toBeNull();
});
