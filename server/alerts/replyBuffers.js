const SIZE = 32 * 1024;
const KEPT = 64;
const free = [];

/**
 * Room for the body of one response, reused once that has been written out. Under load, a new buffer
 * for each reply piles up some 80 MB between collections.
 */
export function bufferFor(response, size) {
  if (size > SIZE) return Buffer.allocUnsafe(size);
  const buffer = free.pop() ?? Buffer.allocUnsafeSlow(SIZE);
  response.on("finish", () => free.length < KEPT && free.push(buffer));
  return buffer.subarray(0, size);
}
