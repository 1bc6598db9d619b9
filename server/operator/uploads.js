// An upload is streamed to disk and imported after the reply. Its progress is kept in the
// database, so that any process can report it.
import { randomUUID } from "node:crypto";
import { createReadStream, createWriteStream } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { invalid } from "../../core/change/rejection.js";
import { SOURCE_LIMITS } from "../../core/recalls/sourceLimits.js";
import { phrase } from "../../core/text.js";
import { importAlerts } from "../alerts/importAlerts.js";
import { readSetting, writeSetting } from "../db/settings.js";
import { conflict } from "../errors.js";
import { claimSetting } from "./claim.js";
import { failureOf, INTERRUPTED } from "./failure.js";

const SETTING = "lastUpload";
const BEAT_MS = 500;
const SILENCE_MS = 60_000;

async function receiveFiles(request, folder) {
  const { bytes, files } = SOURCE_LIMITS;
  const inputs = [];
  let total = 0;
  const limits = { fileSize: bytes + 1, files };
  for await (const part of request.isMultipart() ? request.files({ limits }) : []) {
    const file = path.join(folder, String(inputs.length));
    const sink = createWriteStream(file);
    await pipeline(part.file, sink);
    total += sink.bytesWritten;
    if (total > bytes) throw invalid("Send at most 500 files and 500 MB at a time");
    const name = part.filename || part.fieldname;
    inputs.push({ name, size: sink.bytesWritten, open: () => createReadStream(file) });
  }
  if (inputs.length === 0) throw invalid("Choose at least one file");
  return inputs.sort((a, b) => a.name.localeCompare(b.name, "en", { numeric: true }));
}

export function createUploads(services, log) {
  const { db, clock } = services;
  const stopping = new AbortController();
  const { signal } = stopping;
  let running;

  const isAlive = (upload) => upload.state === "running" && clock() - upload.beatAt < SILENCE_MS;

  async function run(upload, inputs) {
    let saving = Promise.resolve();
    const save = (changed) => {
      const write = () =>
        writeSetting(db, SETTING, Object.assign(upload, changed, { beatAt: clock() }));
      return (saving = saving.then(write).catch((err) => log.error({ err }, "progress not saved")));
    };
    const timer = setInterval(save, BEAT_MS);
    const onProgress = (progress) => Object.assign(upload, { progress });
    const outcome = await importAlerts(services, inputs, { onProgress, signal }).then(
      (summary) => ({ state: "done", summary }),
      (error) => ({ state: "failed", failure: failureOf(error, { log, signal }) }),
    );
    clearInterval(timer);
    await save(outcome);
  }

  return {
    /** Takes in a request's files and begins to import them. One upload is imported at a time. */
    async start(request) {
      const folder = await mkdtemp(path.join(tmpdir(), "medequip-upload-"));
      const clear = () => rm(folder, { recursive: true, force: true });
      try {
        const inputs = await receiveFiles(request, folder);
        const upload = {
          id: randomUUID(),
          state: "running",
          files: inputs.map(({ name }) => name),
          startedAt: new Date(clock()).toISOString(),
          beatAt: clock(),
        };
        if (!(await claimSetting(db, SETTING, (last) => !isAlive(last) && upload)))
          throw conflict(phrase("Another import is running. Wait for it to end."));
        running = run({ ...upload }, inputs)
          .finally(clear)
          .catch((err) => log.error({ err }, "upload not removed"));
        return upload;
      } catch (error) {
        await clear();
        throw error;
      }
    },

    async last() {
      const upload = await readSetting(db, SETTING);
      if (!upload?.state) return null;
      const isLost = upload.state === "running" && !isAlive(upload);
      return isLost ? { ...upload, state: "failed", failure: INTERRUPTED } : upload;
    },

    async stop() {
      stopping.abort();
      await running;
    },
  };
}
