import { useContext, useEffect, useLayoutEffect, useRef, useState } from "react";
import { PaneContext } from "../contexts/RouterContext.js";
import { useWorkplace } from "../contexts/WorkplaceContext.js";
import { observable } from "../utils/observable.js";
import { ANYTHING } from "../utils/store/localStore.js";

const ALWAYS_ON_TOP = observable({ isFocused: true });

/**
 * Runs `read` now and after each relevant announcement, one run at a time. While its screen is
 * covered it only notes that it is stale. Returns how to stop.
 */
export function watchStore(store, topics, read, onResult, focus = ALWAYS_ON_TOP) {
  let isStopped = false;
  let isReading = false;
  let isStale = false;

  async function refresh(hasChanged) {
    isStale ||= hasChanged;
    if (isReading) return;
    isReading = true;
    while (isStale && !isStopped && focus.read().isFocused) {
      isStale = false;
      const result = await read().then(
        (data) => ({ data }),
        (error) => ({ error }),
      );
      if (!isStopped) onResult(result);
    }
    isReading = false;
  }

  const subscriptions = [
    store.subscribe((heard) =>
      refresh(heard.has(ANYTHING) || topics.some((topic) => heard.has(topic))),
    ),
    // With no topics to tell it, a query reads again whenever its screen comes back.
    focus.subscribe(() => refresh(topics.length === 0)),
  ];
  refresh(true);
  return () => {
    isStopped = true;
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}

/**
 * The one query hook. `read(store)` runs again when `key` changes or any of `entities` does, while
 * the screen is on top. Returns `{data, error, isLoading}`; while loading, `data` is the last key's.
 */
export default function useLive(entities, read, key) {
  const { store } = useWorkplace();
  const { focus } = useContext(PaneContext);
  const identity = JSON.stringify([entities, key]);
  const [result, setResult] = useState({});
  const latestRead = useRef(read);
  useLayoutEffect(() => void (latestRead.current = read));

  useEffect(() => {
    const [topics] = JSON.parse(identity);
    const run = async () => latestRead.current(store);
    return watchStore(store, topics, run, (next) => setResult({ ...next, identity }), focus);
  }, [store, identity, focus]);
  return { data: result.data, error: result.error, isLoading: result.identity !== identity };
}

/** One record: undefined while it loads, null when this device does not have it. */
export function useRecord(entity, id) {
  const { data, isLoading } = useLive([entity], (store) => store.get(entity, id), id);
  return isLoading ? undefined : (data ?? null);
}

const NONE = [];

/** The records that match `{where, search, orderBy, limit}`; empty until they load. */
export const useRecords = (entity, query) =>
  useLive([entity], (store) => store.list(entity, query), query).data ?? NONE;

export const useCount = (entity, filter) =>
  useLive([entity], (store) => store.count(entity, filter), filter).data;

/** Records with a name, as `{value, label}` choices. */
export const useOptions = (entity, where) =>
  useRecords(entity, { where, orderBy: ["name"] }).map(({ id, name }) => ({
    value: id,
    label: name,
  }));
