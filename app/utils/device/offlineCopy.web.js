import { observable } from "../observable.js";

const VISITOR_WORKER = "/visitor-worker.js";
const FULL_WORKER = "/offline-worker.js";
const CHECK_EVERY_MS = 5 * 60_000;

/** `isProtected`: the browser has promised not to clear this site's storage when space runs short. */
export const offlineCopy = observable({ isReady: false, hasUpdate: false, isProtected: false });

const workers = __DEV__ ? undefined : navigator.serviceWorker;
const isFull = (worker) => Boolean(worker?.scriptURL.endsWith(FULL_WORKER));
const takeOver = (worker) => worker.postMessage({ type: "SKIP_WAITING" });

export async function keepVisitorScreens() {
  if (workers && !(await workers.getRegistration())) await workers.register(VISITOR_WORKER);
}

function review({ active, waiting }) {
  if (isFull(waiting) && !isFull(active)) takeOver(waiting);
  offlineCopy.update({
    isReady: isFull(workers.controller),
    hasUpdate: isFull(waiting) && isFull(active),
  });
}

/** Also resumes a download that was cut off, and looks for a new version. */
async function register() {
  const registration = await workers.register(FULL_WORKER);
  const follow = () =>
    registration.installing?.addEventListener("statechange", () => review(registration));
  registration.onupdatefound = follow;
  workers.oncontrollerchange = () => review(registration);
  follow();
  review(registration);
  await registration.update();
}

let isKeeping = false;

export async function keepEverything() {
  if (!workers || isKeeping) return;
  isKeeping = true;
  offlineCopy.update({ isReady: isFull(workers.controller) });
  // Offline, this fails. The next turn tries again, and Sync Status says meanwhile what is ready.
  const attempt = () => register().catch(() => {});
  setInterval(attempt, CHECK_EVERY_MS);
  window.addEventListener("online", attempt);
  attempt();
  offlineCopy.update({ isProtected: Boolean(await navigator.storage.persist?.()) });
}

/** Switches to the new version. The queue and drafts are in the database, which stays. */
export async function applyUpdate() {
  const { waiting } = await workers.getRegistration();
  workers.addEventListener("controllerchange", () => window.location.reload());
  if (waiting) takeOver(waiting);
  else window.location.reload();
}
