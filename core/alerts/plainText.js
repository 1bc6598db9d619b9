import { decodeHTMLStrict } from "entities/decode";

const LINE_TAG = /<\/?(?:br|p|div|li|tr|ul|ol|table|h[1-6])(?:\s[^<>]{0,500})?\/?>/gi;
const CELL_TAG = /<\/t[dh]>/gi;
const INLINE_TAG =
  /<\/?(?:a|b|i|u|em|strong|span|font|sup|sub|tbody|thead|td|th)(?:\s[^<>]{0,500})?>/gi;
const INVISIBLE = /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u200b-\u200f\ufeff]/g;
// Most text is only Latin letters and punctuation, with no "<", "&" or doubled space.
const MAY_NEED_CLEANING = /[^ -%'-;=-~¡-¬®-ÿ–—‘’“”]| {2}/;

/** Text as the regulator's pages show it: no markup, entities, invisible marks or spare spaces. */
export function plainText(value) {
  if (Array.isArray(value)) return value.map(plainText).filter(Boolean).join("\n");
  if (typeof value !== "string" && typeof value !== "number") return "";
  const text = String(value);
  if (!MAY_NEED_CLEANING.test(text)) return text.trim();
  const untagged = text.replace(LINE_TAG, "\n").replace(CELL_TAG, "; ").replace(INLINE_TAG, "");
  return decodeHTMLStrict(untagged)
    .replace(INVISIBLE, "")
    .replace(/\s{2,}|[^\S ]/g, (space) => (/[\r\n]/.test(space) ? "\n" : " "))
    .normalize("NFC")
    .trim();
}

const EDGE = " \n.,;:/-–—";

/** A name or phrase without the punctuation that joined it to its neighbours. */
export function trimEdges(text) {
  let [start, end] = [0, text.length];
  while (start < end && EDGE.includes(text[start])) start++;
  while (end > start && EDGE.includes(text[end - 1])) end--;
  return text.slice(start, end);
}

const PLACEHOLDER =
  /^(?:[^a-zà-ÿ]*|n[/.]?[ad]\.?|v[áa]rios|diversos|desconhecido|n[ãa]o (?:se aplica|aplic[áa]vel|informad[oa]|identificad[oa]|consta))$/i;

/** Whether a field was filled only because it had to be: ".", "N/A". */
export const isPlaceholder = (text) => PLACEHOLDER.test(text);

/** One line of at most `length` characters, cut between words. */
export function clip(text, length) {
  const line = text.replaceAll("\n", " ");
  if (line.length <= length) return line;
  const space = line.lastIndexOf(" ", length - 1);
  return `${trimEdges(line.slice(0, space > length / 2 ? space : length - 1))}…`;
}

export const unique = (items) => [...new Set(items)].filter(Boolean);

/** The address if it is a web link, and otherwise nothing: it ends up behind a button. */
export const webLink = (value) =>
  typeof value === "string" && /^https?:\/\/\S{1,2000}$/i.test(value.trim()) ? value.trim() : "";
