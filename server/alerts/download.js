import { createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import { setTimeout as pause } from "node:timers/promises";
import { invalid } from "../../core/change/rejection.js";
import { SOURCE_LIMITS } from "../../core/recalls/sourceLimits.js";

const PATIENCE = { silenceMs: 60_000, totalMs: 15 * 60_000, retryAfterMs: [2000, 30_000] };
const WORTH_RETRYING = [408, 425, 429];

const fault = (message, isFinal) => Object.assign(new Error(message), { isFinal });

async function attempt(url, file, { etag, signal, silenceMs, totalMs }) {
  const ended = new AbortController();
  const giveUp = () => ended.abort(fault("timeout"));
  const silence = setTimeout(giveUp, silenceMs);
  const deadline = setTimeout(giveUp, totalMs);
  signal?.addEventListener("abort", giveUp);

  async function* watched(body) {
    let size = 0;
    for await (const bytes of body ?? []) {
      size += bytes.length;
      if (size > SOURCE_LIMITS.bytes) throw fault("> 500 MB", true);
      silence.refresh();
      yield bytes;
    }
  }

  try {
    const headers = etag ? { "if-none-match": etag } : {};
    const response = await fetch(url, { headers, signal: ended.signal });
    const { status } = response;
    if (status === 304) return { isChanged: false, etag };
    if (status !== 200)
      throw fault(`HTTP ${status}`, status < 500 && !WORTH_RETRYING.includes(status));
    await pipeline(watched(response.body), createWriteStream(file));
    return { isChanged: true, etag: response.headers.get("etag") };
  } finally {
    [silence, deadline].forEach(clearTimeout);
    signal?.removeEventListener("abort", giveUp);
    ended.abort();
  }
}

/** Saves `url` as `file` unless it still has this `etag`. Returns `{isChanged, etag}`, or rejects with the cause. */
export async function downloadFile(url, file, options = {}) {
  const { retryAfterMs, ...settings } = { ...PATIENCE, ...options };
  for (let tries = 0; ; tries++) {
    settings.signal?.throwIfAborted();
    try {
      return await attempt(url, file, settings);
    } catch (error) {
      const cause = error.cause?.message || error.cause?.code || error.message;
      if (error.isFinal || tries === retryAfterMs.length)
        throw invalid("The download failed or was cut short: {{cause}}", { params: { cause } });
      await pause(retryAfterMs[tries], null, { signal: settings.signal });
    }
  }
}
