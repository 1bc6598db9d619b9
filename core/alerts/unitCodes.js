// Which of a sentence's codes stand for units, rather than for models, documents or quantities.
import { serialKey } from "./serialKeys.js";
import { familyOf } from "./serialRanges.js";
import { isBoundary, isPrefix, NO_TOKEN, OPEN_ENDS } from "./serialTokens.js";
import * as WORDS from "./serialWords.js";

const WORDS_IN_A_NAME = 3;
const WORDS_IN_REACH = 4;
const SERIAL_LENGTH = 5;
const KEEPS_A_LIST_GOING = ["filler", "separator", "bracket", ...OPEN_ENDS];
const OF = /^d[aeo]s?$/;

const announces = ({ kind, plain }, { productWords }) =>
  ["serial", "unit"].includes(kind) ||
  (kind === "word" && productWords.has(WORDS.singularOf(plain)));

const looksLikeSerial = ({ text, plain }) =>
  plain.length >= SERIAL_LENGTH && !WORDS.AMOUNT_OR_DOCUMENT.test(text);

/** "Código:" and "Código do material:" have their name still to come, and "Modelo Aurora:" has not. */
const isBareLabel = (words) =>
  words.every(({ kind, plain }) => kind === "filler" && plain.length > 1) ||
  (words.length <= 3 && OF.test(words[0].plain) && words.at(-1).kind !== "code");

/** Marks the one code after "modelo" or "erro", and the many after "modelos", as `isName`. */
function markNames(tokens, context) {
  let [label, left, depth, hasCodes] = [null, 0, 0, false];
  tokens.forEach((token, at) => {
    const { kind, text, plain } = token;
    depth += (text === "(") - (text === ")");
    // "O erro afeta as unidades" has left the name behind, and "modelo do equipamento" has not.
    const isNewSubject = () =>
      kind === "serial" || (announces(token, context) && !OF.test(tokens[at - 1].plain));
    if (kind === "name" || kind === "names") {
      label = { at, depth, isAside: hasCodes };
      left = kind === "name" ? WORDS_IN_A_NAME : Infinity;
      if (WORDS.MEANS_ALL.test(tokens[at - 2]?.plain)) left = 0;
    } else if (left <= 0) hasCodes ||= kind === "code";
    else if (isNewSubject() || depth < label.depth || (text === ";" && label.isAside)) left = 0;
    else if (kind === "colon") left = isBareLabel(tokens.slice(label.at + 1, at)) ? left : 0;
    else if (
      kind === "code" ||
      kind === "separator" ||
      (kind === "word" && context.modelWords.has(plain))
    ) {
      token.isName = true;
      if (left < Infinity) left = 0;
    } else if (!KEEPS_A_LIST_GOING.includes(kind) && !isPrefix(token, tokens[at + 1] ?? NO_TOKEN))
      left--;
  });
}

/** Whether a code is something else by its form or its neighbours, wherever it stands. */
function isOtherCode({ text, isName }, [before, next, afterNext], { isSerial, models }) {
  if (isName) return true;
  if (text.length <= 4 && WORDS.MEASURES.test(next.plain) && /^\d+$/.test(text)) return true;
  if (WORDS.NOT_A_SERIAL.test(text) && !isSerial) return true;
  const headsAList =
    ["code", "serial", "name"].includes(afterNext.kind) || WORDS.MEANS_ALL.test(afterNext.plain);
  if (next.kind === "colon" && headsAList && before.kind !== "serial") return true;
  return !(isSerial && isBoundary(before) && isBoundary(next)) && models.has(serialKey(text));
}

/** A word announces any code right after it, and within its `reach` those that look like serials. */
function markAnnounced(tokens, context) {
  const { isList, models, listedFamilies } = context;
  let [isListed, speaksOfSerials, speaksOfUnits, reach] = [isList, false, false, 0];
  tokens.forEach((token, at) => {
    const { kind, plain } = token;
    const [before, next] = [tokens[at - 1] ?? NO_TOKEN, tokens[at + 1] ?? NO_TOKEN];
    if (kind === "code") {
      const around = [before, next, tokens[at + 2] ?? NO_TOKEN];
      const isSerial = isListed && (isList || speaksOfSerials);
      const isLikely = () =>
        looksLikeSerial(token) && (reach > 0 || listedFamilies().has(familyOf(token.text)));
      if (isOtherCode(token, around, { isSerial, models })) token.role = "other";
      else token.role = isListed || isList || isLikely() ? "unit" : "unknown";
    } else if (kind === "name" || kind === "names") [isListed, reach] = [false, 0];
    else if (kind === "colon" || plain === "sao") {
      isListed ||= speaksOfSerials;
      if (speaksOfUnits) reach = WORDS_IN_REACH;
    } else if (announces(token, context)) {
      [isListed, speaksOfUnits, reach] = [true, true, WORDS_IN_REACH];
      speaksOfSerials ||= kind === "serial";
    } else {
      if (!KEEPS_A_LIST_GOING.includes(kind) && !isPrefix(token, next))
        [isListed, reach] = [false, reach - 1];
      if (WORDS.BEFALLS_UNITS.test(plain)) reach = WORDS_IN_REACH;
    }
  });
}

/** "KT501 e KT502 também são afetados" announces its serials after them. */
function markAnnouncedAfter(tokens) {
  let reach = 0;
  for (const token of [...tokens].reverse()) {
    if (WORDS.BEFALLS_UNITS.test(token.plain)) reach = WORDS_IN_REACH;
    else if (token.kind !== "code" && !KEEPS_A_LIST_GOING.includes(token.kind)) reach--;
    else if (
      token.role === "unknown" &&
      reach > 0 &&
      (reach === WORDS_IN_REACH || looksLikeSerial(token))
    )
      token.role = "unit";
  }
}

/**
 * Gives each code the role "unit", "other" or "unknown". In a list (`isList`) a code is a unit
 * unless something says otherwise. In prose, a word has to announce it, or it has to be of one of
 * the `listedFamilies`. The context also has the alert's `models`, `modelWords` and `productWords`.
 */
export function markUnits(tokens, context) {
  markNames(tokens, context);
  markAnnounced(tokens, context);
  markAnnouncedAfter(tokens);
}
