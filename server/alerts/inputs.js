import { createReadStream } from "node:fs";
import { readdir, stat } from "node:fs/promises";
import path from "node:path";
import { invalid } from "../../core/change/rejection.js";

const SILENCE_MS = 60_000;
const DATA_FILE = /\.(json|csv)$/i;
const HIDDEN = /(^|[\\/])(\.|__MACOSX)/;

async function* download(url) {
  const stalled = new AbortController();
  const timer = setTimeout(() => stalled.abort(new Error("no answer for a minute")), SILENCE_MS);
  try {
    const response = await fetch(url, { signal: stalled.signal });
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    for await (const bytes of response.body ?? []) {
      yield bytes;
      timer.refresh();
    }
  } catch (error) {
    const cause = error.cause?.message || error.cause?.code || error.message;
    throw invalid("The download failed or was cut short: {{cause}}", { params: { cause } });
  } finally {
    clearTimeout(timer);
    stalled.abort();
  }
}

const fileInput = async (file, name) => ({
  name,
  size: (await stat(file)).size,
  open: () => createReadStream(file),
});

/** What `importAlerts` reads: one file, every JSON and CSV file under a folder, or a web address. */
export async function inputsAt(place) {
  if (/^https?:\/\//i.test(place)) return [{ name: place, open: () => download(place) }];
  if (!(await stat(place)).isDirectory()) return [await fileInput(place, path.basename(place))];
  const names = (await readdir(place, { recursive: true }))
    .filter((name) => DATA_FILE.test(name) && !HIDDEN.test(name))
    .sort((a, b) => a.localeCompare(b, "en", { numeric: true }));
  if (names.length === 0) throw invalid("The folder has no JSON or CSV file");
  return Promise.all(names.map((name) => fileInput(path.join(place, name), name)));
}
