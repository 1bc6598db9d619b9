import { Rejection } from "../../core/change/rejection.js";
import { phrase } from "../../core/text.js";

export const INTERRUPTED = { message: phrase("The server stopped before the import ended.") };

/** What the operator is told about work that failed in the background. A server fault is logged instead. */
export function failureOf(error, { log, signal }) {
  if (signal.aborted) return INTERRUPTED;
  if (error instanceof Rejection) return error.toJSON();
  log.error({ err: error }, "import failed");
  return { message: phrase("The server failed. Try again.") };
}
