import { calculateTicks, splitSegments } from './chartGeometry';

test.each([
  [0, 1, [0, 1]],
  [3, 1, [0, 1, 2, 3]],
  [170, 1, [0, 50, 100, 150, 200]],
  [41_250, 100, [0, 20_000, 40_000, 60_000]],
  [0.04, 0.01, [0, 0.01, 0.02, 0.03, 0.04]],
])('covers %d with steps of at least %d', (maxValue, minStep, expected) => {
  expect(calculateTicks(maxValue, minStep)).toEqual(expected);
});

test('leaves a gap for each day without a value', () => {
  const point = { x: 1, y: 1 };

  expect(splitSegments([null, point, point, null, point])).toEqual([[point, point], [point]]);
});
