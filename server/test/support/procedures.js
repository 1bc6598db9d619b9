export const FLOW_TEMPLATE = {
  name: "Pump calibration",
  kind: "calibration",
  intervalDays: 30,
  steps: [
    { label: "Casing intact", type: "check", unit: null, reference: null, tolerance: null },
    { label: "Flow", type: "measure", unit: "mL/h", reference: 10, tolerance: 0.5 },
  ],
};

/** Results for that template, with its check passed. */
export const flowResults = (measured) => [
  { stepIndex: 0, ok: true },
  { stepIndex: 1, measured },
];
