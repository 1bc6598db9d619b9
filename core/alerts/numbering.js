import { daysBetween } from "./dates.js";

/** About five weeks of the regulator's alerts. */
const LONGEST_STEP = 50;

/**
 * The regulator numbers its alerts as it publishes them. Returns the one of `entries` that is
 * nearest in date when its number is too far away, which suggests a slip. Otherwise null.
 */
export function jumpFrom(entries, { number, publishedAt }) {
  const days = (entry) => Math.abs(daysBetween(entry.publishedAt, publishedAt));
  const step = (entry) => Math.abs(entry.number - number);
  const [nearest] = entries
    .filter((entry) => entry.source === "technovigilance" && entry.number !== number)
    .map((entry) => ({ entry, days: days(entry), step: step(entry) }))
    .sort((a, b) => a.days - b.days || a.step - b.step);
  if (!(nearest?.step > LONGEST_STEP)) return null;
  return { number: nearest.entry.number, publishedAt: nearest.entry.publishedAt };
}
