import { ENTITIES } from "../../../core/entities/index.js";
import { changeQueue, REPLAYED } from "../store/changeQueue.js";
import { readFact, writeFact } from "../store/facts.js";
import { fileQueue } from "../store/fileQueue.js";
import { ANYTHING, QUEUE } from "../store/localStore.js";
import { rebuild } from "../store/replay.js";
import {
  clearIncoming,
  overlaidKeys,
  swapInIncoming,
  writeBeneath,
  writeRows,
} from "../store/rows.js";

const nextTurn = () => new Promise((resolve) => setTimeout(resolve));

export const epochFact = (user) => `epoch:${user.id}`;

/** A new epoch means that the server was restored, and may have lost what it once accepted. */
async function noteEpoch(tx, { user, clock }, epoch) {
  const known = await readFact(tx, epochFact(user));
  if (known === epoch) return;
  await writeFact(tx, epochFact(user), epoch);
  if (!known) return;
  await changeQueue(tx, user.id).resendAccepted();
  await fileQueue(tx, user.id).resendUploaded(clock());
}

async function touchesPending(tx, queue, records) {
  const overlaid = (await overlaidKeys(tx)).map(({ id }) => id);
  const targets = (await queue.inStates(REPLAYED)).map(({ entityId }) => entityId);
  const ids = new Set([...overlaid, ...targets]);
  return ids.size > 0 && records.some(({ id }) => ids.has(id));
}

/** Saves one page with the cursor that follows it. Returns the copy's new state and what changed on screen. */
async function savePage(tx, store, page, since) {
  const { user, copy } = store;
  const { scope, cursor, hasMore } = page;
  const queue = changeQueue(tx, user.id);
  const records = page.records.filter(({ entity }) => Object.hasOwn(ENTITIES, entity));
  await noteEpoch(tx, store, page.epoch);

  if (since > 0 && scope !== (copy.incoming ?? copy).scope) {
    await clearIncoming(tx);
    return { copy: { ...copy, incoming: { scope, cursor: 0 } }, topics: [QUEUE] };
  }

  if (page.applied.length > 0) {
    await queue.accept(page.applied, 0, store.clock());
    await queue.releaseUnheld();
  }
  // Only the last page is sure to hold all of a change's effects.
  const hasRetired = !hasMore && (await queue.retireUpTo(cursor));
  const next = {
    ...copy,
    scope,
    cursor,
    incoming: null,
    isComplete: copy.isComplete || !hasMore,
    isMidway: hasMore,
  };

  if (copy.incoming) {
    await writeRows(tx, "incoming", records);
    if (hasMore) return { copy: { ...copy, incoming: { scope, cursor } }, topics: [] };
    await rebuild(tx, user, () => swapInIncoming(tx));
    return { copy: next, topics: [ANYTHING] };
  }

  // However many pages a pull has, the pending changes are replayed once, after the last.
  if (
    !hasMore &&
    (hasRetired || copy.isMidway || !copy.isComplete || (await touchesPending(tx, queue, records)))
  ) {
    await rebuild(tx, user, () => writeRows(tx, "records", records));
    return { copy: next, topics: [ANYTHING] };
  }
  await writeBeneath(tx, records);
  return { copy: next, topics: records.map(({ entity }) => entity) };
}

/** Brings the device's copy up to date, a page at a time. It resumes wherever it was cut off. */
export async function pull({ store, api, onRecords }) {
  const cursorOf = (copy) => (copy.incoming ?? copy).cursor;

  async function fetchPage(since) {
    const { data } = await api.get("/sync", { params: { since, deviceId: store.deviceId } });
    return { since, page: data, skew: Date.parse(data.serverTime) - store.clock() };
  }

  let upcoming = fetchPage(cursorOf(store.copy));
  while (upcoming) {
    const { since, page, skew } = await upcoming;
    const times = { pulledAt: page.serverTime, skew };
    const isQuiet =
      page.cursor === since &&
      page.scope === store.copy.scope &&
      store.copy.isComplete &&
      !store.copy.isMidway &&
      !store.copy.incoming;
    if (isQuiet && (await store.changes.counts()).accepted === 0) {
      store.copy = { ...store.copy, ...times };
      return;
    }

    // The next page travels while this one is written. Its failure is met when it is awaited.
    upcoming = page.hasMore && fetchPage(page.cursor);
    if (upcoming) await Promise.race([upcoming.catch(() => {}), nextTurn()]);
    const saved = await store.db.transaction(async (tx) => {
      const { copy, topics } = await savePage(tx, store, page, since);
      await writeFact(tx, "copy", { ...copy, ...times });
      return { copy: { ...copy, ...times }, topics };
    });
    store.copy = saved.copy;
    store.announce(saved.topics);
    onRecords?.(page.records.length);
    if (cursorOf(store.copy) !== page.cursor) upcoming = fetchPage(cursorOf(store.copy));
  }
}
