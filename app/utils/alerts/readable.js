import { readSerial, serialKey } from "../../../core/alerts/serialKeys.js";

const ITEM_START =
  / (?=•|Para notificar queixas|Data d[ae] (?:identificação|entrada))|(?<=[.:;]) (?=- |\d\d?[.)] [A-ZÀ-Ú]|[a-z]\) )/g;
const NEIGHBOURS = 2;

/** The regulator's text is one long line. This starts a new one at each bullet and numbered step. */
export const inParagraphs = (text) => text.replace(ITEM_START, "\n");

/** Where a serial stands in a long list, as `[before, item, after]`, or null. */
export function excerptAround(list, serial) {
  const keys = readSerial(serial)?.keys ?? [];
  const pieces = list.split(/([;,:)]\s*|\s+e\s+)/);
  const at = pieces.findIndex((piece) => keys.includes(serialKey(piece)));
  if (at < 0) return null;
  const [start, end] = [Math.max(0, at - 2 * NEIGHBOURS), at + 2 * NEIGHBOURS + 1];
  return [
    (start > 0 ? "… " : "") + pieces.slice(start, at).join(""),
    pieces[at],
    pieces.slice(at + 1, end).join("") + (end < pieces.length ? " …" : ""),
  ];
}
