import { createTurns } from "../turns.js";

const PAGES_AT_ONCE = 4;
const LONGEST_TURN_MS = 1000;

/**
 * A page of `/sync` can be megabytes, and a shift's phones all ask at once. Building a few at a time
 * keeps the memory flat. A phone on a slow connection gives up its turn while it is still reading.
 */
export function pacePulls(scope) {
  const takeTurn = createTurns(PAGES_AT_ONCE);
  scope.addHook("onRoute", (route) => {
    if (route.url !== "/sync") return;
    route.preHandler = async ({ caller, query }, reply) => {
      if (query.since >= caller.counter) return;
      const endTurn = await takeTurn();
      if (reply.raw.destroyed) {
        endTurn();
        return reply.hijack();
      }
      setTimeout(endTurn, LONGEST_TURN_MS).unref();
      reply.raw.once("close", endTurn);
    };
  });
}
