// A backup is a gzipped tar file. Its entries, in order:
//   manifest.json            {archive, version, release, createdAt}
//   tables/<table>/<n>.json  {columns, rows}, the same from either database
//   media/<organization>/<sha256>
//   end                      empty; without it the backup is incomplete
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createReadStream, createWriteStream } from "node:fs";
import { mkdir, rename, rm } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { createGunzip, createGzip } from "node:zlib";
import tar from "tar-stream";
import { UsageError } from "../errors.js";
import { flushFolder } from "../media/files.js";

export const ARCHIVE_KIND = "medequip-backup";
const LAST_ENTRY = "end";
const CHUNK_BYTES = 256 * 1024;

export const damaged = (why) =>
  new UsageError(`This is not a complete backup (${why}). Nothing was restored.`);

/** Writes what `fill` passes to `add(name, bytes)`. The file gets its name only once it is whole. */
export async function writeArchive(file, fill) {
  const partial = `${file}.${randomUUID()}.part`;
  await mkdir(path.dirname(file), { recursive: true });
  const pack = tar.pack();
  const gzip = createGzip({ level: 1, chunkSize: CHUNK_BYTES });
  const written = pipeline(gzip, createWriteStream(partial, { mode: 0o600, flush: true }));
  written.catch(() => {});
  // The packer is emptied by hand: piped, it can stall while the disk is behind.
  async function add(name, content) {
    pack.entry({ name, mode: 0o600 }, Buffer.from(content));
    if (!gzip.write(pack.read())) await Promise.race([written, once(gzip, "drain")]);
  }
  try {
    await fill(add);
    await add(LAST_ENTRY, "");
    pack.finalize();
    gzip.end(pack.read());
    await written;
    await rename(partial, file);
  } catch (error) {
    gzip.destroy();
    await written.catch(() => {});
    await rm(partial, { force: true });
    throw error;
  }
  await flushFolder(path.dirname(file));
}

/** Calls `take(name, bytes)` for each entry in turn. Fails on an archive that is cut short or altered. */
export async function readArchive(file, take) {
  let isComplete = false;
  let taking;
  const extract = tar.extract().on("entry", ({ name }, entry, next) => {
    const chunks = [];
    entry.on("data", (chunk) => chunks.push(chunk));
    entry.on("end", () => {
      isComplete = name === LAST_ENTRY;
      taking = isComplete ? Promise.resolve() : take(name, Buffer.concat(chunks));
      taking.then(() => next(), next);
    });
  });
  try {
    await pipeline(createReadStream(file), createGunzip({ chunkSize: CHUNK_BYTES }), extract);
  } catch (error) {
    await taking;
    throw error.syscall ? error : damaged(error.message);
  }
  await taking;
  if (!isComplete) throw damaged("its end is missing");
}
