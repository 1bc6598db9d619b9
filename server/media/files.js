import { createHash, randomUUID } from "node:crypto";
import { mkdir, open, readdir, rename, rm, stat, writeFile } from "node:fs/promises";
import path from "node:path";

const ABANDONED_MS = 24 * 3600_000;

export const mediaFolder = (dataDir) => path.join(dataDir, "media");

export const mediaPath = (dataDir, orgId, hash) => path.join(mediaFolder(dataDir), orgId, hash);

const incomingFolder = (dataDir) => path.join(mediaFolder(dataDir), "incoming");

/** Makes a folder's new names survive a power cut. */
export async function flushFolder(folder) {
  // Windows cannot open a folder, and needs no flush for a rename to last.
  if (process.platform === "win32") return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

async function makeFolder(folder) {
  if (await mkdir(folder, { recursive: true })) await flushFolder(path.dirname(folder));
}

/**
 * Stores bytes, or a stream of them, under their SHA-256, which it returns once they would survive
 * a power cut.
 */
export async function storeFile(dataDir, orgId, content) {
  const hasher = createHash("sha256");
  async function* hashed() {
    for await (const chunk of content instanceof Uint8Array ? [content] : content) {
      hasher.update(chunk);
      yield chunk;
    }
  }

  const folder = path.join(mediaFolder(dataDir), orgId);
  const partial = path.join(incomingFolder(dataDir), randomUUID());
  await makeFolder(incomingFolder(dataDir));
  await makeFolder(folder);
  try {
    await writeFile(partial, hashed(), { flush: true });
    const hash = hasher.digest("hex");
    await rename(partial, path.join(folder, hash));
    await flushFolder(folder);
    return hash;
  } catch (error) {
    await rm(partial, { force: true });
    throw error;
  }
}

const unlessMissing = (fallback) => (error) => {
  if (error.code !== "ENOENT") throw error;
  return fallback;
};

/** The open file, or undefined when it is not on the disk. */
export const openFile = (dataDir, orgId, hash) =>
  open(mediaPath(dataDir, orgId, hash)).catch(unlessMissing(undefined));

/** Removes the halves of files that a killed process left behind. */
export async function removeAbandonedUploads(dataDir, now) {
  for (const name of await readdir(incomingFolder(dataDir)).catch(unlessMissing([]))) {
    const file = path.join(incomingFolder(dataDir), name);
    const { mtimeMs } = await stat(file).catch(unlessMissing({}));
    if (now - mtimeMs > ABANDONED_MS) await rm(file, { force: true });
  }
}
