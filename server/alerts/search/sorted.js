/** The first index below `length` at which `isPast` holds, given that it then holds to the end. */
export function firstIndex(length, isPast) {
  let [start, end] = [0, length];
  while (start < end) {
    const middle = (start + end) >>> 1;
    if (isPast(middle)) end = middle;
    else start = middle + 1;
  }
  return start;
}

const descending = (a, b) => (a === b ? 0 : a > b ? -1 : 1);

/** Newest first. Within a day the higher number comes first, so that the order never changes. */
export const newestFirst = (a, b) =>
  descending(a.publishedAt, b.publishedAt) || b.id.length - a.id.length || descending(a.id, b.id);
