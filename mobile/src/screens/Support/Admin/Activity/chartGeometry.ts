const MAX_TICK_INTERVALS = 4;
const STEP_MULTIPLIERS = [1, 2, 5, 10];

interface ChartPoint {
  x: number;
  y: number;
}

/** Returns round, evenly spaced ticks from 0 to at least `maxValue`. */
export function calculateTicks(maxValue: number, minStep: number): number[] {
  const exactStep = Math.max(minStep, maxValue / MAX_TICK_INTERVALS);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const step = Math.min(
    ...STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude).filter(
      (candidate) => candidate >= exactStep,
    ),
  );
  const intervalCount = Math.max(1, Math.ceil(maxValue / step));
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
}

/** Splits `points` at each null, so that a day without a value is a gap and not a zero. */
export function splitSegments(points: (ChartPoint | null)[]): ChartPoint[][] {
  const segments: ChartPoint[][] = [];
  points.forEach((point, index) => {
    if (!point) return;
    if (!points[index - 1]) segments.push([]);
    segments.at(-1)?.push(point);
  });
  return segments;
}

export function buildLinePath(segment: ChartPoint[]): string {
  return `M${segment.map(({ x, y }) => `${x},${y}`).join('L')}`;
}

export function buildAreaPath(segment: ChartPoint[], baselineY: number): string {
  return `${buildLinePath(segment)}V${baselineY}H${segment[0]?.x}Z`;
}
