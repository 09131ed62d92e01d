import { DROPOFF, expect, getNearbyPoint, PICKUP } from './fixtures';
import { test } from './fixtures/console';
import type { Order } from './fixtures/orders';
import { createEmail, fillSignUpForm, getButton, submitCardPage } from './pages/account';
import { DriverPage } from './pages/driver';
import { getConfirmButton, requestRideQuote } from './pages/ordering';

test('a new customer completes a ride with a driver whom support assigns', async ({
  api,
  openConsole,
  openWindow,
  t,
}) => {
  test.slow();
  const email = createEmail();
  const driverAccount = await api.createAccount('driver', { firstName: 'Karim' });
  const customer = await openWindow(null);
  const operator = await openConsole({ support: await api.createAccount('support') });
  const driver = new DriverPage(
    await openWindow(driverAccount, { position: getNearbyPoint(PICKUP) }),
    t,
  );
  const tracking = customer.getByTestId('tracking');

  await test.step('the customer signs up and adds a card', async () => {
    await getButton(customer, 'Create an account').click();
    await fillSignUpForm(customer, t, email);
    await getButton(customer, 'Continue').click();
    await customer.getByLabel('6-digit code').fill(await api.readCode(email));
    await submitCardPage(customer, 'Add a card', '4242 4242 4242 4242');
  });

  await test.step('the driver goes on duty', () => driver.goOnDuty());

  const reference = await test.step('the customer orders a ride', async () => {
    await requestRideQuote(customer, t);
    await expect(getConfirmButton(customer)).toHaveText('Confirm order and pay €11.10');
    const replyPromise = customer.waitForResponse(
      (reply) => reply.url().endsWith('/orders') && reply.request().method() === 'POST',
    );
    await getConfirmButton(customer).click();
    await expect(tracking).toContainText('Finding a pedicab');
    const order: Order = await (await replyPromise).json();
    return order.orderReference;
  });

  await test.step('support finds the order and assigns the driver', async () => {
    await operator.getRow({ orderReference: reference }).click();
    await expect(operator.panel).toContainText(DROPOFF.address);
    await operator.assignDriver(driverAccount.id);
    await expect(tracking).toContainText('Karim is getting ready');
  });

  await test.step('the driver makes the trip with the code on the customer’s screen', async () => {
    await driver.acceptOrder();
    await expect(tracking).toContainText('Karim is on the way');
    await expect(tracking.getByTestId('vehicle-marker')).toBeVisible();
    await driver.markArrived();
    await expect(tracking).toContainText('Karim is here');
    const pickupCode = (await customer.getByTestId('pickup-code').innerText()).replace(/\D/g, '');
    const codes = { type: 'ride', pickupCode, handoverCode: null } as const;
    await driver.startTrip(codes);
    await expect(tracking).toContainText('On the road');
    await driver.completeOrder(codes);
    await expect(tracking).toContainText('Ride completed');
    await expect(operator.panel).toContainText('€11.10 charged');
  });

  await test.step('the customer finds the receipt in their history', async () => {
    await customer.goto('/');
    await getButton(customer, 'Open the menu').click();
    await customer.getByRole('dialog').getByRole('button', { name: 'Orders' }).click();
    await customer.getByTestId(`order-${reference}`).click();
    await expect(customer.getByTestId('payment-summary')).toContainText(/Amount charged.*€11\.10/);
    const downloadPromise = customer.waitForEvent('download');
    await customer.getByRole('button', { name: /Receipt/ }).click();
    expect((await downloadPromise).suggestedFilename()).toMatch(/\.pdf$/);
  });
});
