import { setTimeout as pause } from "node:timers/promises";

const PATIENCE_MS = 30_000;

/** Waits until `isSo` answers something truthy, and returns that. */
export async function until(isSo) {
  for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline; await pause(25)) {
    const answer = await isSo();
    if (answer) return answer;
  }
  throw new Error(`Gave up waiting for: ${isSo}`);
}
