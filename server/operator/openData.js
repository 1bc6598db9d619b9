import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { downloadFile } from "../alerts/download.js";
import { importAlerts } from "../alerts/importAlerts.js";
import { inputsAt } from "../alerts/inputs.js";
import { readSetting, writeSetting } from "../db/settings.js";
import { claimSetting } from "./claim.js";
import { failureOf } from "./failure.js";

const SWITCH = "openDataIsOn";
const SCHEDULE = "openDataSchedule";
const HOUR_MS = 3_600_000;
// Longer than every try at both files, so that only a process that died loses its turn.
const TURN_MS = 2 * HOUR_MS;

const FILES = {
  enforcement:
    "CONSULTAS/EMPRESA_FISCALIZACAO_PRODUTO/TA_CONSULTA_PRODUTOS_IRREGULARES_RESULTADO.CSV",
  register: "TA_PRODUTO_SAUDE_SITE.csv",
};

export async function openDataStatus({ db, config, clock }) {
  const { nextAt = 0, isRunning, files = {} } = (await readSetting(db, SCHEDULE)) ?? {};
  return {
    isOn: Boolean(await readSetting(db, SWITCH)),
    address: config.openDataUrl,
    isRunning: Boolean(isRunning) && nextAt > clock(),
    nextAt: new Date(Math.max(nextAt, clock())).toISOString(),
    files,
  };
}

/** Switching it on makes a download due at once. */
export async function switchOpenData({ db }, isOn) {
  if (isOn)
    await claimSetting(db, SCHEDULE, (known) => !known.isRunning && { ...known, nextAt: 0 });
  await writeSetting(db, SWITCH, isOn);
}

/** The ETag is kept only once its file is imported, so a refused file is fetched again. */
async function refreshFile(services, remotePath, etag, context) {
  const { signal } = context;
  const folder = await mkdtemp(path.join(tmpdir(), "medequip-download-"));
  const file = path.join(folder, path.posix.basename(remotePath));
  try {
    const url = `${services.config.openDataUrl}/${remotePath}`;
    const fetched = await downloadFile(url, file, { etag, signal });
    const summary = fetched.isChanged
      ? await importAlerts(services, await inputsAt(file), { signal })
      : null;
    return { etag: fetched.etag, summary };
  } catch (error) {
    return { etag, failure: failureOf(error, context) };
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** Downloads and imports both files, if that is switched on, is due, and no other process has begun. */
export async function downloadIfDue(services, context) {
  const { db, clock } = services;
  if (!(await readSetting(db, SWITCH))) return;
  const turn = await claimSetting(
    db,
    SCHEDULE,
    (known) =>
      !(known.nextAt > clock()) && { ...known, isRunning: true, nextAt: clock() + TURN_MS },
  );
  if (!turn) return;

  const files = { ...turn.files };
  for (const [source, remotePath] of Object.entries(FILES)) {
    if (context.signal.aborted || !(await readSetting(db, SWITCH))) break;
    const outcome = await refreshFile(services, remotePath, files[source]?.etag, context);
    files[source] = { ...outcome, checkedAt: new Date(clock()).toISOString() };
  }
  const hours = Object.values(files).some(({ failure }) => failure) ? 1 : 24;
  const nextAt = context.signal.aborted ? 0 : clock() + hours * HOUR_MS;
  await writeSetting(db, SCHEDULE, { nextAt, files });
}
