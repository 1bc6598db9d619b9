import { caveatsOf } from "../../core/alerts/coverage.js";
import { useWorkplace } from "../contexts/WorkplaceContext.js";
import { NO_COVERAGE } from "../utils/recalls/audit.js";
import useHasAllRecords from "./useHasAllRecords.js";
import { useRecord } from "./useLive.js";

/** What the organization's devices were matched against. Undefined until this device knows. */
export default function useAlertCoverage() {
  const { user, today } = useWorkplace();
  const isComplete = useHasAllRecords();
  const record = useRecord("AlertCoverage", user.orgId);
  if (!isComplete || record === undefined) return undefined;
  const coverage = record ?? NO_COVERAGE;
  const caveats = caveatsOf(coverage, today);
  return { ...coverage, caveats, hasData: !caveats.some(({ code }) => code === "no_data") };
}
