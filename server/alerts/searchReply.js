import { asciiJson } from "./listedEntry.js";
import { cursorAfter } from "./searchQuery.js";

const openings = new WeakMap();

/** The catalog gives the same coverage until something changes, so it is turned into JSON once. */
function openingFor(coverage) {
  if (!openings.has(coverage))
    openings.set(coverage, `{"coverage":${asciiJson(coverage)},"alerts":[`);
  return openings.get(coverage);
}

/** What the eight fields cannot say of an alert: that it is invented, or no longer in force. */
export const markOf = ({ source, revoked }) =>
  source === "sample" ? "sample" : revoked ? "revoked" : undefined;

/** The body of a search's reply: `{coverage, alerts, total, next, marks, inRegister?}`. */
export function searchReply({ entries, total, hasMore }, coverage, inRegister) {
  const marks = {};
  for (const entry of entries) if (markOf(entry)) marks[entry.id] = markOf(entry);
  const next = hasMore ? cursorAfter(entries.at(-1)) : null;
  const rest = JSON.stringify({ total, next, marks, inRegister }).slice(1);
  return `${openingFor(coverage)}${entries.map(({ json }) => json).join()}],${rest}`;
}
