import { limitsOf } from "../procedures/verdict.js";
import { bySensor } from "./readings.js";
import { thinned } from "./summary.js";

const POINTS = 600;
const SECTIONS = 4;

/** Round values from under `low` to over `high`, in equal steps. */
function ticksAround(low, high) {
  const rough = Math.max((high - low) / SECTIONS, 0.05);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = [1, 2, 5, 10].map((factor) => factor * power).find((size) => size >= rough);
  const [first, last] = [Math.ceil(low / step - 1.001), Math.floor(high / step + 1.001)];
  return Array.from({ length: last - first + 1 }, (_, at) =>
    Number(((first + at) * step).toFixed(4)),
  );
}

/** A report's curve for screen and paper. `x` and `y` run from 0 to 1, with `y` upward. */
export function curveOf(report) {
  const { low, high } = limitsOf(report.setpointC, report.allowedDevC);
  const ticks = ticksAround(Math.min(low, report.minC), Math.max(high, report.maxC));
  const yOf = (tempC) => (tempC - ticks[0]) / (ticks.at(-1) - ticks[0]);
  const start = Date.parse(report.startedAt);
  const duration = Date.parse(report.endedAt) - start || 1;
  const readings = report.readings.map((reading) => ({
    ...reading,
    time: Date.parse(reading.time),
  }));
  const lines = [...bySensor(thinned(readings, POINTS))].map(([sensor, own]) => ({
    sensor,
    points: own.map(({ time, tempC }) => ({ x: (time - start) / duration, y: yOf(tempC) })),
  }));
  return { ticks, lines, limits: [yOf(low), yOf(high)] };
}
