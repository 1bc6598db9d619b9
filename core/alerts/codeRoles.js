// An alert is full of codes that are not affected units: models, field actions, dates, the limit in
// "anteriores a 5200", the serial after "exceto". The words around each code tell which it is.
import { compact, serialKey } from "./serialKeys.js";
import { rangeBeyond } from "./serialRanges.js";
import { sentencesOf, tokensOf } from "./serialTokens.js";
import * as WORDS from "./serialWords.js";
import { widensTheList } from "./widening.js";

const NO_TOKEN = { text: "", plain: "", kind: "separator" };
const WORDS_IN_A_NAME = 3;
const TELLING_LENGTH = 3;
const MAY_HAVE_A_CODE = /\d[\w-]|[\w-]\d/;
const OPEN_ENDS = ["above", "below", "pattern"];
const KEEPS_A_LIST_GOING = ["filler", "separator", "bracket", ...OPEN_ENDS];

const isPrefix = (token, next) => /^[A-Z]{1,3}$/.test(token.text) && next.kind === "code";
const isAboutUnits = ({ role, kind }) => role === "unit" || kind === "except" || kind === "spared";
const isBoundary = ({ kind }) => ["separator", "filler", "serial", "colon"].includes(kind);

/** "Código:" and "Código do material:" have their name still to come, and "Modelo Aurora:" has not. */
const endsWithNameLabel = (tokens, colon) =>
  (tokens[colon - 3]?.kind === "name" && /^d[aeo]$/.test(tokens[colon - 2].plain)) ||
  tokens[colon - 1]?.kind === "name";

/** Whether a code is something else by its form or its neighbours, wherever it stands. */
function isOtherCode({ text }, [before, next, afterNext], { isSerial, isModel }) {
  if (text.length <= 4 && WORDS.MEASURES.test(next.plain) && /^\d+$/.test(text)) return true;
  if (WORDS.NOT_A_SERIAL.test(text) && !isSerial) return true;
  const headsAList =
    ["code", "serial", "name"].includes(afterNext.kind) || WORDS.MEANS_ALL.test(afterNext.plain);
  if (next.kind === "colon" && headsAList && before.kind !== "serial") return true;
  return !(isSerial && isBoundary(before) && isBoundary(next)) && isModel(text);
}

/** Gives each code the role "unit", "other", or "unknown" when nothing in prose announces it. */
function markUnits(tokens, { isList, isModel, isProduct }) {
  let isListed = isList;
  let speaksOfSerials = false;
  let nameLeft = 0;
  tokens.forEach((token, at) => {
    const { kind, plain } = token;
    const [before, next] = [tokens[at - 1] ?? NO_TOKEN, tokens[at + 1] ?? NO_TOKEN];
    if (kind === "code") {
      const around = [before, next, tokens[at + 2] ?? NO_TOKEN];
      const isSerial = isListed && (isList || speaksOfSerials);
      const isOther = nameLeft > 0 || isOtherCode(token, around, { isSerial, isModel });
      token.role = isOther ? "other" : isListed || isList ? "unit" : "unknown";
      if (nameLeft < Infinity) nameLeft = 0;
    } else if (kind === "serial") [isListed, speaksOfSerials, nameLeft] = [true, true, 0];
    else if (kind === "name" || kind === "names")
      [isListed, nameLeft] = [false, kind === "name" ? WORDS_IN_A_NAME : Infinity];
    else if (kind === "colon" || plain === "sao") {
      if (before.kind === "code" || (nameLeft < Infinity && !endsWithNameLabel(tokens, at)))
        nameLeft = 0;
      isListed ||= speaksOfSerials;
    } else if (kind === "unit" || (kind === "word" && isProduct(plain))) isListed = true;
    else if (kind === "separator" && nameLeft < Infinity) nameLeft = 0;
    else if (!KEEPS_A_LIST_GOING.includes(kind) && !isPrefix(token, next))
      [isListed, nameLeft] = [false, nameLeft - 1];
  });
}

/** "KT501 e KT502 também são afetados" announces its serials after them. */
function markOpeningCodes(tokens) {
  const end = tokens.findIndex(({ kind }) => kind !== "code" && !KEEPS_A_LIST_GOING.includes(kind));
  const opening = end < 0 ? tokens : tokens.slice(0, end);
  if (!opening.some(({ plain }) => /^afetad[oa]s?$/.test(plain))) return;
  for (const token of opening) if (token.role === "unknown") token.role = "unit";
}

/** The code after "anteriores a", "começando com" or "substituir por" is not itself affected. */
function markLimits(tokens) {
  let [side, lastUnit] = [null, null];
  tokens.forEach((token, at) => {
    const { kind, role, text } = token;
    if (OPEN_ENDS.includes(kind) || kind === "replacement") side = kind;
    else if (text === ";" || (text === "," && side !== "pattern")) side = null;
    else if (kind === "colon" && ["word", "name"].includes(tokens[at - 1]?.kind)) side = null;
    if (role === "unit" && !side) lastUnit = token;
    if (kind !== "code" || !side) return;
    const isIncluded = tokens.slice(at + 1, at + 3).some(({ plain }) => plain === "inclusive");
    if (role === "unit" && !isIncluded) token.role = side;
    // "Lote 7701500 com final abaixo de 1500" gives its limit twice.
    if (!isIncluded && lastUnit?.text.endsWith(text)) lastUnit.role = side;
    if (side !== "pattern") side = null;
  });
}

/**
 * Marks the codes that follow "exceto", or that precede "não são afetados". Returns whether the
 * exception is a heading, which goes on beyond its sentence.
 */
function markExceptions(tokens, isUnderHeading) {
  let [depth, exceptingAt] = [0, isUnderHeading ? -Infinity : null];
  let [subject, isNewSubject, isAnnounced] = [[], false, false];
  tokens.forEach((token, at) => {
    const { kind, text } = token;
    const isHeading = () => tokens.slice(at + 1, at + 4).some((next) => next.kind === "colon");
    if (kind === "code") {
      if (isNewSubject) [subject, isNewSubject] = [[], false];
      subject.push(token);
    } else if (kind === "serial" || kind === "unit") [isNewSubject, isAnnounced] = [true, true];
    else if (kind === "rest" || (text === ";" && !isAnnounced)) subject = [];
    else if (text === "(") depth++;
    else if (text === ")" && depth > 0 && --depth < exceptingAt) exceptingAt = null;
    else if (kind === "spared" && subject.length > 0 && !isHeading()) {
      for (const code of tokens[at - 1].text === "(" ? subject.slice(-1) : subject)
        code.isExcepted = true;
      subject = [];
    } else if (kind === "spared" || kind === "except")
      exceptingAt ??= isHeading() && depth === 0 ? -Infinity : depth;
    token.isExcepted = exceptingAt !== null;
  });
  return exceptingAt === -Infinity;
}

/** "até 5200" and "5200 e anteriores" include their limit, and serials below it that nobody lists. */
const isUpperLimit = ({ role, isExcepted }, at, tokens) =>
  role === "unit" &&
  !isExcepted &&
  ((tokens[at - 1]?.plain === "ate" && tokens[at - 2]?.kind !== "code") ||
    /^(?:anterior|inferior|abaixo)/.test(tokens[at + 2]?.plain));

const isMask = ({ role, text }) => role === "unit" && WORDS.WILDCARD.test(text);

/** The sentence with only the `wanted` codes, and the words that join them into serials or ranges. */
function textWith(tokens, isWanted, isList) {
  const isKept = (token, before = NO_TOKEN, next = NO_TOKEN) => {
    if (token.kind === "code") return isWanted(token);
    if (token.kind !== "word" || isPrefix(token, next)) return true;
    if (WORDS.QUALIFIES.test(token.plain)) return true;
    const isAnItem = isBoundary(before) && isBoundary(next);
    return isList && !token.isExcepted && (isAnItem || [before.kind, next.kind].includes("code"));
  };
  if (!isList && !tokens.some(isWanted)) return "";
  return tokens
    .map((token, at) => (isKept(token, tokens[at - 1], tokens[at + 1]) ? token.text : ";"))
    .concat("\n")
    .join(" ");
}

/**
 * Parts a text into one that has only the codes of affected `units`, and one that has only the
 * `excepted`, with the `exceptedRanges` of "exceto os posteriores a 5200". In a list (`isList`) a
 * code is a unit unless something says otherwise. In prose, a word has to announce it.
 */
export function sortCodes(text, { isList, models, productWords }) {
  const isModel = (code) => models.has(serialKey(code));
  const isProduct = (word) => productWords.has(WORDS.singularOf(word));
  const isTelling = (code) => isList || compact(code.text).length >= TELLING_LENGTH;
  const isUnit = (code) => code.role === "unit" && !code.isExcepted && isTelling(code);
  const isSpared = (code) =>
    code.isExcepted && ["unit", "unknown"].includes(code.role) && isTelling(code);
  const sorted = {
    units: "",
    excepted: "",
    exceptedRanges: [],
    hasException: false,
    hasOpenEnd: false,
  };
  let isUnderHeading = false;
  for (const sentence of sentencesOf(text)) {
    const tokens = isList || MAY_HAVE_A_CODE.test(sentence) ? tokensOf(sentence) : [];
    markUnits(tokens, { isList, isModel, isProduct });
    markOpeningCodes(tokens);
    sorted.hasOpenEnd ||= !tokens.some(isUnit) && widensTheList(sentence);
    if (!isList && !tokens.some(isAboutUnits)) continue;
    markLimits(tokens);
    isUnderHeading = markExceptions(tokens, isUnderHeading) && isList;
    sorted.hasException ||= tokens.some(({ isExcepted }) => isExcepted);
    sorted.units += textWith(tokens, isUnit, isList);
    sorted.excepted += textWith(tokens, isSpared, false);
    sorted.hasOpenEnd ||= tokens.some(isUpperLimit) || tokens.some(isMask);
    for (const { text: code, role, isExcepted } of tokens) {
      if (!OPEN_ENDS.includes(role)) continue;
      sorted.hasOpenEnd ||= !isExcepted;
      const range = isExcepted && role !== "pattern" && rangeBeyond(code, role);
      if (range) sorted.exceptedRanges.push(range);
    }
  }
  return sorted;
}
