const ROUND_STEP_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

/** Returns three evenly spaced whole-number ticks, from one of at least `maxValue` down to 0. */
export function getAxisTicks(maxValue: number): [top: number, middle: number, bottom: number] {
  const minStep = Math.max(1, maxValue / 2);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step =
    ROUND_STEP_FACTORS.map((factor) => factor * magnitude).find(
      (candidate) => candidate >= minStep && Number.isInteger(candidate),
    ) ?? 10 * magnitude;
  return [2 * step, step, 0];
}
