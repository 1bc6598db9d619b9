/** A function that makes its value the first time that it is called. */
export function once(make) {
  let value;
  return () => (value ??= make());
}
