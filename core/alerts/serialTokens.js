import { compact } from "./serialKeys.js";
import { PHRASE_KINDS, WORD_KINDS } from "./serialWords.js";

const TOKEN = /[;,:|\n()[\]•]|=>|[<>]=?|[^\s;,:|()[\]•<>"“”]+/g;
const WEB_ADDRESS = /(?:https?:\/\/|www\.)\S*[^\s.]/gi;
// A list may go on over many lines, but a line that begins with a word is a new sentence.
const SENTENCE_END =
  /\.(?<!(?:^|[\s(])(?:n[º°or]?s?|n[úu]m|s\/?n|c[óo]d|cat|re[fg]|mod|unid)\.)(?=\s|$)|\n(?<!:\n)(?=[a-zà-ú]{4,30}[\s:,])/i;
const MARKS = { ":": "colon", "<": "below", ">": "above" };
const WORDS_IN_A_PHRASE = 4;
const WORDS_REMEMBERED = 10_000;

export const NO_TOKEN = { text: "", plain: "", kind: "separator" };
export const OPEN_ENDS = ["above", "below", "pattern"];

export const isPrefix = (token, next) => /^[A-Z]{1,3}$/.test(token.text) && next.kind === "code";
export const isBoundary = ({ kind }) => ["separator", "filler", "serial", "colon"].includes(kind);

function kindOf(text, plain) {
  if (/\d/.test(text)) return "code";
  if (plain) return WORD_KINDS.find(([, words]) => words.test(plain))?.[0] ?? "word";
  return MARKS[text] ?? (/[;,|\n•/&]/.test(text) ? "separator" : "bracket");
}

/** Alerts repeat a small vocabulary. */
const knownWords = new Map();

function tokenOf(text) {
  if (!knownWords.has(text)) {
    if (knownWords.size >= WORDS_REMEMBERED) knownWords.clear();
    const plain = compact(text);
    knownWords.set(text, { plain, kind: kindOf(text, plain) });
  }
  const { plain, kind } = knownWords.get(text);
  return { text, plain, kind, role: null, isName: false, isExcepted: false };
}

/** A sentence's tokens, whose `kind` is "code", "word", a mark's, or one from `serialWords.js`. */
export function tokensOf(sentence) {
  const tokens = (sentence.match(TOKEN) ?? []).map(tokenOf);
  const wordsFrom = (start, end) =>
    tokens
      .slice(Math.max(0, start), end)
      .map(({ text, plain }) => plain || text)
      .join(" ");
  // Some words mean something only with the ones beside them: "acima de", "não são afetados".
  tokens.forEach((token, at) => {
    if (token.kind !== "phrase") return;
    const phrase = `${wordsFrom(at - 2, at)} @${wordsFrom(at, at + WORDS_IN_A_PHRASE)}`;
    token.kind = PHRASE_KINDS.find(([, pattern]) => pattern.test(phrase))?.[0] ?? "word";
  });
  return tokens;
}

export const sentencesOf = (text) => text.replace(WEB_ADDRESS, " ").split(SENTENCE_END);
