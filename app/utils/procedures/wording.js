import { deviationOf } from "../../../core/procedures/verdict.js";
import { phrase } from "../../../core/text.js";

export const PROCEDURE_KIND = {
  calibration: { label: phrase("Calibration"), icon: "speedometer-outline" },
  preventive: { label: phrase("Preventive"), icon: "shield-checkmark-outline" },
};

const VERDICTS = {
  true: { label: phrase("Pass"), tone: "success", icon: "checkmark-circle" },
  false: { label: phrase("Fail"), tone: "danger", icon: "close-circle" },
  null: { label: phrase("Incomplete"), tone: "neutral", icon: "ellipse-outline" },
};

/** How true, false or null reads on screen. */
export const verdictLabel = (pass) => VERDICTS[pass];

export const withUnit = (text, unit) => (unit ? `${text} ${unit}` : text);

export const targetOf = ({ reference, tolerance, unit }, format) =>
  withUnit(`${format.number(reference)} ± ${format.number(tolerance)}`, unit);

export function deviationText(step, measured, format) {
  const deviation = deviationOf(step, measured);
  return withUnit((deviation.gt(0) ? "+" : "") + format.number(deviation.toFixed()), step.unit);
}

/** What a failed run found, to start a ticket or a non-conformity with. */
export function failureText(run, { t, format }) {
  const failures = run.results
    .filter(({ pass }) => !pass)
    .map(({ stepIndex, measured }) => {
      const step = run.steps[stepIndex];
      if (step.type === "check") return step.label;
      const value = withUnit(format.number(measured), step.unit);
      return `${step.label}: ${value} (${targetOf(step, format)})`;
    });
  const params = { procedure: run.templateName, day: format.day(run.performedOn) };
  return [t("{{procedure}} failed on {{day}}.", params), ...failures.slice(0, 10)].join("\n");
}

export const templateLine = ({ kind, intervalDays }, t) =>
  `${t(PROCEDURE_KIND[kind].label)} · ${t("Every {{days}} days", { days: intervalDays })}`;
