import { fireEvent, screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { fillFields, pressButton } from '@/testing/forms';
import { apiUrl, mockGet, mockRequest, server } from '@/testing/server';

import { mockConsole, ORDER_PATH, renderOrder } from '../testing/renderBoard';
import { buildBill, buildPayments, buildSupportOrder } from '../testing/supportOrders';

const REFUNDS_PATH = `${ORDER_PATH}/refunds`;

/** Submits a full refund twice, and returns the ids that were sent. */
async function submitTwice(getFirstReply: () => Response, errorPattern: RegExp) {
  const ids: string[] = [];
  server.use(
    http.post<never, { id: string }>(apiUrl(REFUNDS_PATH), async ({ request }) => {
      ids.push((await request.json()).id);
      return ids.length === 1
        ? getFirstReply()
        : HttpResponse.json({ status: 'succeeded', amountCents: 1110 });
    }),
  );
  fillFields({ Reason: 'Late' });
  pressButton('Refund €11.10');
  await screen.findByText(errorPattern);
  pressButton('Refund €11.10');
  await screen.findByText('€11.10 refunded.');
  return ids;
}

beforeEach(async () => {
  mockConsole();
  const bill = buildBill({ status: 'paid', chargedCents: 1110 });
  mockGet(`${ORDER_PATH}/payments`, buildPayments({ bill, refundableCents: 1110 }));
  await renderOrder(buildSupportOrder({ state: 'completed', chargedCents: 1110 }));
  fireEvent.press(await screen.findByRole('button', { name: 'Refund' }));
});

it.each(['1,50', '1.50', ' 1,5 € '])('refunds %p as 150 cents', async (text) => {
  const bodies = mockRequest('post', REFUNDS_PATH, { status: 'succeeded', amountCents: 150 });

  fillFields({ 'Amount (€)': text, Reason: 'Late' });
  pressButton('Refund €1.50');

  await screen.findByText('€1.50 refunded.');
  expect(bodies).toMatchObject([{ amountCents: 150, reason: 'Late' }]);
});

it.each([
  ['11,11', 'Only €11.10 is left to refund.'],
  ['0', 'Enter an amount such as 1.50.'],
  ['-2', 'Enter an amount such as 1.50.'],
])('refuses the amount %p', async (text, expectedMessage) => {
  fillFields({ 'Amount (€)': text, Reason: 'Late' });
  fireEvent(screen.getByLabelText('Reason'), 'submitEditing');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('repeats the refund id after a lost reply', async () => {
  const [firstId, secondId] = await submitTwice(() => HttpResponse.error(), /not responding/);

  expect(secondId).toBe(firstId);
});

it('uses a new refund id after a declined refund', async () => {
  const [firstId, secondId] = await submitTwice(
    () => HttpResponse.json({ status: 'failed' }),
    /declined this refund/,
  );

  expect(secondId).not.toBe(firstId);
});
