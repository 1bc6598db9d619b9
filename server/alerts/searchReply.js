import { cursorAfter } from "./searchQuery.js";

const [OPENING, COMMA] = ['{"alerts":[', ","].map((text) => Buffer.from(text));
const serialized = new WeakMap();

/** An alert or a coverage never changes in place, so it is turned into bytes once. */
function bytesOf(value) {
  let bytes = serialized.get(value);
  if (!bytes) serialized.set(value, (bytes = Buffer.from(JSON.stringify(value))));
  return bytes;
}

/** What the eight fields cannot say of an alert: that it is invented, or no longer in force. */
export const markOf = ({ source, revoked }) =>
  source === "sample" ? "sample" : revoked ? "revoked" : undefined;

/** The body of a search's reply: `{alerts, coverage, total, next, marks, inRegister?}`. */
export function searchReply({ entries, total, hasMore }, coverage, inRegister) {
  const parts = [OPENING];
  const marks = {};
  for (const entry of entries) {
    if (parts.length > 1) parts.push(COMMA);
    parts.push(bytesOf(entry.alert));
    if (markOf(entry)) marks[entry.alert.id] = markOf(entry);
  }
  const next = hasMore ? cursorAfter(entries.at(-1).alert) : null;
  const rest = JSON.stringify({ total, next, marks, inRegister }).slice(1);
  return Buffer.concat([
    ...parts,
    Buffer.from('],"coverage":'),
    bytesOf(coverage),
    Buffer.from(`,${rest}`),
  ]);
}
