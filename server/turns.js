/**
 * Lets `width` callers in at a time, in the order they came. Returns `takeTurn()`, which resolves
 * with the function that ends that turn; calling it again does nothing.
 */
export function createTurns(width = 1) {
  const waiting = [];
  let free = width;
  return async function takeTurn() {
    if (free > 0) free--;
    else await new Promise((begin) => waiting.push(begin));
    let isOver = false;
    return () => {
      if (isOver) return;
      isOver = true;
      if (waiting.length > 0) waiting.shift()();
      else free++;
    };
  };
}
