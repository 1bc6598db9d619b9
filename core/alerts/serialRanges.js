import { compact, partsOf, serialKey } from "./serialKeys.js";

const partsOfCode = (code) => partsOf(serialKey(code));
const patternOf = (code) => compact(code).replace(/\d/g, "9").replace(/[a-z]/g, "a");
const sameSeries = (a, b) => a.prefix === b.prefix && a.suffix === b.suffix;

/** The serials from one code to another, or upward without `to`. Null if they are not of one series. */
export function rangeBetween(from, to) {
  const [low, high] = [partsOf(compact(from).replace(/^0+(?=.)/, "")), to && partsOfCode(to)];
  if (!low || (to && !(high && sameSeries(low, high)))) return null;
  const range = { ...low, low: BigInt(low.digits), high: to ? BigInt(high.digits) : Infinity };
  return range.low <= range.high ? range : null;
}

/** The serials of a code's series that lie on one `side` of it, "above" or "below". */
export function rangeBeyond(code, side) {
  const range = rangeBetween(code);
  if (!range) return null;
  return side === "above"
    ? { ...range, low: range.low + 1n }
    : { ...range, low: 0n, high: range.low - 1n };
}

/** "12345/46" may stand for 12345 and 12346: the second code with the first one's beginning. */
export function completeTail(first, tail) {
  const [whole, end] = [compact(first), compact(tail)];
  return end.length < whole.length ? whole.slice(0, -end.length) + end : null;
}

/**
 * What a hyphenated code may mean besides itself. Ends that are written alike and ascend are a
 * `range`; "7201-0373" descends, so it is only a serial. Other readings that ascend are `maybes`,
 * and ends that are alike but of two series are `unclear`.
 */
export function readHyphenated(code) {
  const pieces = code.split("-").filter(Boolean);
  const neighbours = pieces.length > 2 ? pieces.slice(1).map((to, at) => [pieces[at], to]) : [];
  const maybes = neighbours.flatMap(
    ([from, to]) => (from.length === to.length && rangeBetween(from, to)) || [],
  );
  if (pieces.length % 2 === 1) return { maybes };
  const from = pieces.slice(0, pieces.length / 2).join("");
  const to = pieces.slice(pieces.length / 2).join("");
  const range = rangeBetween(from, to);
  if (patternOf(from) === patternOf(to))
    return { range, from, maybes, unclear: !range && /[a-z]/i.test(from) && /\d/.test(from) };
  const completed = completeTail(from, to);
  return { maybes: maybes.concat(range ?? (completed && rangeBetween(from, completed)) ?? []) };
}

/** Equal for codes, or ranges of them, that begin alike and have letters and digits in the same places. */
export function familyOf(code) {
  const key = serialKey(readHyphenated(code).from ?? code);
  return key.slice(0, 2) + patternOf(key.slice(2));
}

/** Ranges sorted and merged by series, so that looking a serial up does not depend on how many there are. */
export function rangeFinder(ranges, seriesOf = ({ prefix, suffix }) => `${prefix} ${suffix}`) {
  const series = new Map();
  for (const range of [...ranges].sort((a, b) => (a.low < b.low ? -1 : 1))) {
    const name = seriesOf(range);
    if (!series.has(name)) series.set(name, []);
    const last = series.get(name).at(-1);
    if (!last || range.low > last.high) series.get(name).push({ ...range });
    else if (range.high > last.high) last.high = range.high;
  }
  return (key) => {
    const parts = series.size > 0 && partsOf(key);
    const spans = parts && series.get(seriesOf(parts));
    if (!spans) return false;
    const number = BigInt(parts.digits);
    let [start, end] = [0, spans.length];
    while (start < end) {
      const middle = (start + end) >> 1;
      if (spans[middle].high < number) start = middle + 1;
      else end = middle;
    }
    return start < spans.length && spans[start].low <= number;
  };
}
