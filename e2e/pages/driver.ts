import type { Locator, Page } from '@playwright/test';

import { expect, type Translate } from '../fixtures';
import type { Order } from '../fixtures/orders';

type CodeName = 'pickup' | 'handover' | 'parcel';
type OrderCodes = Pick<Order, 'type' | 'pickupCode' | 'handoverCode'>;

/** The driver's screens, in the language of `t`. */
export class DriverPage {
  constructor(
    readonly page: Page,
    private readonly t: Translate,
  ) {}

  getButton(key: string, values?: Record<string, unknown>): Locator {
    return this.page.getByRole('button', { name: this.t(key, values), exact: true });
  }

  getText(key: string, values?: Record<string, unknown>): Locator {
    return this.page.getByText(this.t(key, values));
  }

  async goOnDuty(): Promise<void> {
    await this.getButton('driver:duty.start').click();
    await expect(this.getText('driver:duty.onTitle')).toBeVisible();
  }

  async openMenuItem(key: string): Promise<void> {
    await this.getButton('actions.openMenu').click();
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name: this.t(key) })
      .click();
  }

  /** Accepts an automatic offer or an order assigned by support. */
  async acceptOrder(): Promise<void> {
    await this.getButton('driver:proposal.accept').click();
    await expect(this.getButton('driver:order.next.arrived')).toBeVisible();
  }

  /** Presses the next-step button, which opens the code dialog if the step needs a code. */
  pressStep(state: 'arrived' | 'in_progress' | 'completed'): Promise<void> {
    return this.getButton(`driver:order.next.${state}`).click();
  }

  /** The fourth digit submits the code. */
  enterCode(name: CodeName, code: string): Promise<void> {
    const label = this.t(`driver:code.title.${name}`);
    return this.page.getByRole('textbox', { name: label }).fill(code);
  }

  async markArrived(): Promise<void> {
    await this.pressStep('arrived');
    await expect(this.getButton('driver:order.next.in_progress')).toBeVisible();
  }

  async startTrip({ type, pickupCode }: OrderCodes): Promise<void> {
    await this.pressStep('in_progress');
    if (type !== 'pickup') await this.enterCode('pickup', pickupCode);
    await expect(this.getButton('driver:order.next.completed')).toBeVisible();
  }

  async completeOrder({ type, pickupCode, handoverCode }: OrderCodes): Promise<void> {
    await this.pressStep('completed');
    if (type === 'pickup') await this.enterCode('parcel', pickupCode);
    else if (handoverCode) await this.enterCode('handover', handoverCode);
    const title = this.getText('driver:completed.title');
    // The app asks for a confirmation away from the drop-off, and before the end of a tour.
    const confirmation = this.getButton('driver:earlyCompletion.confirm');
    await expect(title.or(confirmation)).toBeVisible();
    if (await confirmation.isVisible()) await confirmation.click();
    await expect(title).toBeVisible();
  }
}
