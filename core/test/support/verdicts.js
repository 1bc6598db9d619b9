import assert from "node:assert/strict";
import { archiveRecord } from "../../../server/test/support/alerts.js";
import { readArchiveAlert } from "../../alerts/archive.js";
import { prepareVerdict } from "../../alerts/verdict.js";

export const [FIRST, SECOND, THIRD] = ["89999990001", "89999990002", "89999990003"];
export const verdictOf = (fields) => prepareVerdict(readArchiveAlert(archiveRecord(fields)));

/** `expected` maps each verdict to the serials that must get it. */
export function expectVerdicts(fields, expected, registration = FIRST) {
  const verdict = verdictOf(typeof fields === "string" ? { serials: fields } : fields);
  for (const [wanted, serials] of Object.entries(expected)) {
    for (const serial of serials)
      assert.equal(
        verdict({ registration, serial }),
        wanted,
        `${serial} in ${JSON.stringify(fields)}`,
      );
  }
}
