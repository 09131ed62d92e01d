import type { Locator, Page } from '@playwright/test';

import { expect, type Scenario, type Translate } from '../fixtures';
import type { Api } from '../fixtures/api';
import type { Order, Orders } from '../fixtures/orders';

const CAPTURE_FAILED_CARD = '4000000000000341';
const MAX_CODE_ATTEMPTS = 5;

export function getConsolePath(order: Order): string {
  return `/support/orders/${order.id}`;
}

/** The support console, in the language of `t`. */
export class ConsolePage {
  readonly panel: Locator;
  readonly dialog: Locator;
  readonly searchField: Locator;

  constructor(
    readonly page: Page,
    private readonly t: Translate,
  ) {
    this.panel = page.getByTestId('order-panel');
    this.dialog = page.getByRole('dialog');
    this.searchField = page.getByRole('searchbox');
  }

  /** `key` belongs to the `support` namespace unless it names another. */
  getButton(key: string, values?: Record<string, unknown>): Locator {
    const name = this.t(key.includes(':') ? key : `support:${key}`, values);
    return this.page.getByRole('button', { name, exact: true });
  }

  getRow(order: Pick<Order, 'orderReference'>): Locator {
    return this.page.getByTestId(`order-${order.orderReference}`);
  }

  selectQueue(queue: 'attention' | 'in_progress' | 'upcoming' | 'past'): Promise<void> {
    return this.page.getByRole('tab', { name: this.t(`support:board.queues.${queue}`) }).click();
  }

  async findOrder(searchText: string): Promise<void> {
    await this.searchField.fill(searchText);
    await this.searchField.press('Enter');
  }

  async assignDriver(driverId: string): Promise<void> {
    const button = this.page.getByTestId(`assign-${driverId}`);
    const showAllButton = this.panel.getByRole('button', { name: /^(See all|Voir les) \d+/ });
    await expect(button.or(showAllButton).first()).toBeVisible();
    if (await showAllButton.isVisible()) await showAllButton.click();
    await button.click();
  }

  async chooseDropoff(query: string, address: string): Promise<void> {
    await this.dialog.getByRole('textbox', { name: this.t('route.dropoff') }).fill(query);
    await this.dialog.getByRole('button', { name: address }).first().click();
  }

  /** The button carries the amount only once the new price has arrived. */
  async saveEdit(): Promise<void> {
    await this.dialog.getByRole('button', { name: /^(Save at|Enregistrer à)/ }).click();
  }

  async submitReason(reason: string): Promise<void> {
    await this.dialog.getByRole('textbox').last().fill(reason);
    await this.page.keyboard.press('Enter');
  }
}

/** Enters wrong codes as the driver until the code of the step to `state` locks. */
export async function lockCode(api: Api, { order, driver }: Scenario, state: Order['state']) {
  const code = ['0000', '1111', '2222'].find(
    (candidate) => candidate !== order.pickupCode && candidate !== order.handoverCode,
  );
  for (let attempt = 0; attempt < MAX_CODE_ATTEMPTS; attempt += 1) {
    const body = { state, pickupCode: code, handoverCode: code };
    await expect(api.patch(driver, `/orders/${order.id}/state`, body)).rejects.toThrow(
      /order_code_/,
    );
  }
}

/** Completes an order whose capture fails, then passes every automatic retry. */
export async function createFlaggedOrder(api: Api, orders: Orders): Promise<Scenario> {
  const customer = await api.createAccount('customer', { cardNumber: CAPTURE_FAILED_CARD });
  const scenario = await orders.createOrder({ customer, state: 'completed' });
  const { order, support } = scenario;
  const getFailureCount = async () => {
    const path = `/support/orders/${order.id}/payments`;
    return (await api.get<{ bill: { failureCount: number } }>(support, path)).bill.failureCount;
  };
  await expect.poll(getFailureCount).toBe(1);
  for (const expectedCount of [2, 3, 4]) {
    await api.post(null, `/dev/bills/${order.id}/backdate`);
    await expect.poll(getFailureCount).toBe(expectedCount);
  }
  return scenario;
}

/**
 * react-native-web arms a dialog's focus trap just after painting it. A Tab pressed before that
 * frame ends sends the focus to the backdrop, and a software-rendered frame can last 200 ms.
 */
export async function waitForFocusTrap(page: Page): Promise<void> {
  await page.getByRole('dialog').waitFor();
  await page.evaluate(
    'new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 2000 })))',
  );
}
