import { createHash, randomUUID } from "node:crypto";
import { mkdir, open, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";

export const mediaFolder = (dataDir) => path.join(dataDir, "media");

export const mediaPath = (dataDir, orgId, hash) => path.join(mediaFolder(dataDir), orgId, hash);

async function flushFolder(folder) {
  // Windows cannot open a folder, and needs no flush for a rename to last.
  if (process.platform === "win32") return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

/** Stores bytes under their SHA-256, which it returns once they would survive a power cut. */
export async function storeFile(dataDir, orgId, bytes) {
  const hash = createHash("sha256").update(bytes).digest("hex");
  const target = mediaPath(dataDir, orgId, hash);
  const partial = `${target}.${randomUUID()}.part`;
  await mkdir(path.dirname(target), { recursive: true });
  try {
    await writeFile(partial, bytes, { flush: true });
    await rename(partial, target);
  } finally {
    await rm(partial, { force: true });
  }
  await flushFolder(path.dirname(target));
  return hash;
}
