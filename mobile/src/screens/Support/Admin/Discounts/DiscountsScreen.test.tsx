import { fireEvent, screen } from '@testing-library/react-native';

import type { DiscountCodeInput } from '@/api/generated';
import { fillFields, pressButton } from '@/testing/forms';
import { mockError, mockGet, mockRequest } from '@/testing/server';

import { buildDiscount } from '../testing/builders';
import {
  buildPage,
  describeQueryStates,
  pressWhenShown,
  renderAdminScreen,
} from '../testing/helpers';
import { discountSchema, getDiscountFormValues } from './discountSchema';
import { DiscountsScreen } from './DiscountsScreen';

const PATH = '/admin/discount-codes';

beforeEach(() => mockGet(PATH, buildPage(buildDiscount())));

async function submitNewCode(textsByLabel: Record<string, string>) {
  renderAdminScreen(DiscountsScreen);
  await screen.findByText('BIENVENUE');
  pressButton('Create a code');
  fillFields(textsByLabel);
  pressButton('Create the code');
}

describeQueryStates(DiscountsScreen, PATH, 'BIENVENUE');

test('offers to create the first code', async () => {
  mockGet(PATH, buildPage());
  renderAdminScreen(DiscountsScreen);

  await screen.findByText('No discount codes');
  expect(screen.getAllByRole('button', { name: 'Create a code' })).toHaveLength(2);
});

test('shows the terms and the usage of a code', async () => {
  renderAdminScreen(DiscountsScreen);

  expect(await screen.findByTestId('row-welcome')).toHaveTextContent(
    /Once per customer−20%From 1 Jan 2020to 1 Jan 2099250 of 1,000Active/,
  );
});

test.each([
  ['Upcoming', { validFrom: '2098-01-01T00:00:00Z' }],
  ['Used up', { usedCount: 1000 }],
  ['Ended', { validTo: '2021-01-01T00:00:00Z' }],
])('shows the status %s', async (expectedStatus, overrides) => {
  mockGet(PATH, buildPage(buildDiscount(overrides)));
  renderAdminScreen(DiscountsScreen);

  expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
});

test('creates a percentage code in upper case', async () => {
  const bodies = mockRequest('post', PATH, buildDiscount());

  await submitNewCode({ Code: ' ete-27 ', Discount: '15', 'Maximum uses': '2 000' });

  await screen.findByText('The code ETE-27 is saved');
  expect(bodies).toMatchObject([
    { code: 'ETE-27', percentOff: 15, amountOffCents: null, maxUses: 2000 },
  ]);
});

test('explains each invalid field', async () => {
  await submitNewCode({ Code: 'été', Discount: '60' });

  await screen.findByText('Use 3 to 30 unaccented letters, digits or hyphens.');
  expect(screen.getByText('Between 1 and 50.')).toBeOnTheScreen();
});

test('shows a duplicate code beside its field', async () => {
  mockError('post', PATH, 422, 'invalid_input', { code: 'already_exists' });

  await submitNewCode({ Code: 'BIENVENUE', Discount: '10' });

  expect(await screen.findByText('This is already in use.')).toBeOnTheScreen();
});

test('rejects an end before the start', () => {
  const values = getDiscountFormValues(buildDiscount({ validTo: '2019-01-01T00:00:00Z' }));

  expect(discountSchema.safeParse(values).error?.issues).toMatchObject([{ path: ['validTo'] }]);
});

test('replaces a percentage with an amount and keeps the other terms', async () => {
  const bodies = mockRequest('put', `${PATH}/welcome`, buildDiscount());
  renderAdminScreen(DiscountsScreen);

  await pressWhenShown('Edit BIENVENUE');
  fireEvent.press(screen.getByRole('radio', { name: 'Amount' }));
  fillFields({ Discount: '1,50' });
  pressButton('Save');

  await screen.findByText('The code BIENVENUE is saved');
  const { id: _id, usedCount: _usedCount, ...terms } = buildDiscount();
  expect(bodies).toEqual([{ ...terms, percentOff: null, amountOffCents: 150 }]);
});

test.each(['2020-01-01T00:00:00Z', '2098-01-01T00:00:00Z'])(
  'ends a code that is valid from %s',
  async (validFrom) => {
    mockGet(PATH, buildPage(buildDiscount({ validFrom })));
    const bodies = mockRequest('put', `${PATH}/welcome`, buildDiscount());
    renderAdminScreen(DiscountsScreen);

    await pressWhenShown('End BIENVENUE');
    pressButton('End the code');

    await screen.findByText('The code BIENVENUE has ended');
    const body = bodies[0] as DiscountCodeInput;
    expect(Date.parse(body.validFrom)).toBeLessThan(Date.parse(body.validTo));
    expect(Date.parse(body.validTo)).toBeLessThanOrEqual(Date.now());
  },
);
