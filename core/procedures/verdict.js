// Decimal arithmetic throughout: in binary, 10.3 - 10 is more than 0.3.
import Big from "big.js";

export const deviationOf = (step, measured) => Big(measured).minus(step.reference);

/** The lowest and highest values that pass. */
export const limitsOf = (reference, tolerance) => ({
  low: Big(reference).minus(tolerance).toNumber(),
  high: Big(reference).plus(tolerance).toNumber(),
});

/** True for a pass, false for a fail, and null while the step has no usable answer. */
export function stepVerdict(step, { ok, measured } = {}) {
  if (step.type === "check") return typeof ok === "boolean" ? ok : null;
  return Number.isFinite(measured) ? deviationOf(step, measured).abs().lte(step.tolerance) : null;
}

/** One failed step fails the run at once. It passes only when every step has passed. */
export function overallVerdict(verdicts) {
  if (verdicts.includes(false)) return false;
  return verdicts.length === 0 || verdicts.includes(null) ? null : true;
}
