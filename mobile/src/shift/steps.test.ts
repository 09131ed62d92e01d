import { buildDriverOrder, buildShift } from '@/testing/driverData';

import { applyStep } from './steps';

function applyState(state: string, orderFields: object = {}, orderId = 'order-1') {
  const shift = buildShift({ activeOrder: buildDriverOrder(orderFields) });
  return applyStep(shift, { orderId, change: { state } }).activeOrder;
}

test.each([
  ['ride', 'pickup', undefined],
  ['tour', 'pickup', undefined],
  ['child', 'pickup', 'handover'],
  ['delivery', 'pickup', 'handover'],
  ['pickup', undefined, 'pickup'],
])('a %s needs the code %s to start and %s to complete', (type, startCode, completionCode) => {
  expect(applyState('arrived', { type }).requiredCode?.kind).toBe(startCode);
  expect(applyState('in_progress', { type }).requiredCode?.kind).toBe(completionCode);
});

test('never moves an order backwards', () => {
  expect(applyState('arrived', { state: 'in_progress' }).state).toBe('in_progress');
});

test('ignores a step of another order', () => {
  expect(applyState('completed', {}, 'order-2').state).toBe('driver_en_route');
});

test('removes a completed order from the shift', () => {
  expect(applyState('completed')).toBeNull();
});
