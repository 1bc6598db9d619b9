import { diffArrays } from "diff";
import { withoutLayout } from "../../../core/alerts/wording.js";

const CONTEXT = 12;
const MOST_EDITS = 1000;

const wordsIn = (text) =>
  (text.match(/[^\s;,.]+\s*|[;,.]\s*/g) ?? []).map((shown) => ({
    shown,
    key: withoutLayout(shown) || shown.trim(),
  }));

const spelled = (words) => words.map(({ shown }) => shown).join("");

function shortened(words, { isFirst, isLast }) {
  if (words.length <= 2 * CONTEXT) return spelled(words);
  const start = isFirst ? "" : spelled(words.slice(0, CONTEXT));
  return `${start}… ${isLast ? "" : spelled(words.slice(-CONTEXT))}`;
}

/** Two wordings as runs of `{text, added, removed}`, with only a few unchanged words around each change. */
export function changedWords(before, after) {
  const [old, present] = [before, after].map(wordsIn);
  const options = { comparator: (a, b) => a.key === b.key, maxEditLength: MOST_EDITS };
  const runs = diffArrays(old, present, options) ?? [
    { value: old, removed: true },
    { value: present, added: true },
  ];
  return runs.map(({ value, added = false, removed = false }, index) => {
    const place = { isFirst: index === 0, isLast: index === runs.length - 1 };
    return { text: added || removed ? spelled(value) : shortened(value, place), added, removed };
  });
}
