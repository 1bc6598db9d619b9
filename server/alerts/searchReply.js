import { bufferFor } from "./replyBuffers.js";
import { cursorAfter } from "./searchQuery.js";

const COMMA = 0x2c;
const openings = new WeakMap();

/** The catalog gives the same coverage until something changes, so it is turned into bytes once. */
function openingFor(coverage) {
  if (!openings.has(coverage))
    openings.set(coverage, Buffer.from(`{"coverage":${JSON.stringify(coverage)},"alerts":[`));
  return openings.get(coverage);
}

/** What the eight fields cannot say of an alert: that it is invented, or no longer in force. */
export const markOf = ({ source, revoked }) =>
  source === "sample" ? "sample" : revoked ? "revoked" : undefined;

/** The body of a search's reply: `{coverage, alerts, total, next, marks, inRegister?}`. */
export function searchReply(response, { entries, total, hasMore }, coverage, inRegister) {
  const opening = openingFor(coverage);
  const marks = {};
  let size = opening.length + Math.max(0, entries.length - 1);
  for (const entry of entries) {
    size += entry.bytes.length;
    if (markOf(entry)) marks[entry.id] = markOf(entry);
  }
  const next = hasMore ? cursorAfter(entries.at(-1)) : null;
  const closing = `],${JSON.stringify({ total, next, marks, inRegister }).slice(1)}`;

  const body = bufferFor(response, size + Buffer.byteLength(closing));
  body.set(opening);
  let end = opening.length;
  for (const { bytes } of entries) {
    if (end > opening.length) body[end++] = COMMA;
    body.set(bytes, end);
    end += bytes.length;
  }
  body.write(closing, end);
  return body;
}
