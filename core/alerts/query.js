import { wordsOf } from "../text.js";
import { cleanRegistration, REGISTRATION_DIGITS } from "./registration.js";

export const ALERT_TYPES = ["alert", "recall"];
export const SHORTEST_TEXT = 3;
export const LONGEST_TEXT = 200;

const CONNECTIVES = new Set(["e", "and", "de", "do", "da"]);

/** The lower-case letters and digits of a name: "Datex-Ohmeda" and "datex ohmeda" are equal. */
export const squash = (text) => wordsOf(text).join("");

/** Digits as people type or paste them, with dots, spaces or dashes between. */
export const isTypedNumber = (typed) => /^[\d\s./–-]+$/.test(typed) && /\d/.test(typed);

export const isSearchableText = (text) =>
  text.trim().length >= SHORTEST_TEXT && wordsOf(text).length > 0;

/** The words that must all match. "Johnson e Johnson" asks for no more than "Johnson & Johnson". */
export function searchWords(text) {
  const words = wordsOf(text);
  const telling = words.filter((word) => !CONNECTIVES.has(word));
  return [...new Set(telling.length > 0 ? telling : words)];
}

/** What the one search box is asking: `kind` is "empty", "registration", "short" or "text". */
export function readSearchBox(typed) {
  const text = typed.trim().replace(/\s+/g, " ").slice(0, LONGEST_TEXT);
  if (!text) return { kind: "empty", text };
  if (isTypedNumber(text))
    return { kind: "registration", text: cleanRegistration(text).slice(0, REGISTRATION_DIGITS) };
  return { kind: isSearchableText(text) ? "text" : "short", text };
}
