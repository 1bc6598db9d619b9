import { existsSync, readdirSync, statSync } from "node:fs";
import path from "node:path";
import { backUp } from "../backup/backUp.js";
import { restore } from "../backup/restore.js";
import { readConfig } from "../config.js";
import { UsageError } from "../errors.js";

const DATED_NAME = /^medequip-\d{8}T\d{6}Z\.tar\.gz$/;
const datedName = () => `medequip-${new Date().toISOString().replace(/[-:]|\.\d+/g, "")}.tar.gz`;

const isFolder = (place) =>
  place.endsWith(path.sep) || statSync(place, { throwIfNoEntry: false })?.isDirectory();

async function writeBackup(place) {
  const file = isFolder(place) ? path.join(place, datedName()) : place;
  if (existsSync(file))
    throw new UsageError(`${file} already exists. Name a new file, or a folder.`);
  const { files, missing } = await backUp(readConfig(), file);
  console.log(`Wrote ${file}: every record and ${files} files.`);
  if (missing.length > 0) {
    const names = missing.slice(0, 20).join("\n");
    throw new UsageError(
      `The backup lacks ${missing.length} files missing from DATA_DIR:\n${names}`,
    );
  }
}

function newestIn(folder) {
  const names = readdirSync(folder).filter((name) => DATED_NAME.test(name));
  if (names.length === 0) throw new UsageError(`${folder} holds no backup`);
  return path.join(folder, names.sort().at(-1));
}

async function restoreBackup(place) {
  if (!existsSync(place)) throw new UsageError(`${place} does not exist`);
  const file = isFolder(place) ? newestIn(place) : place;
  const { createdAt } = await restore(readConfig(), file);
  console.log(
    `Restored ${file}, made at ${createdAt}. Phones resend their later work as they sync.`,
  );
}

export default (program) => {
  program
    .command("backup")
    .description("write the records and files to one archive, while the server runs")
    .argument("<path>", "a new file, or a folder for a dated file")
    .action(writeBackup);
  program
    .command("restore")
    .description("fill an empty DATA_DIR and database from a backup")
    .argument("<path>", "a backup, or a folder whose newest backup is taken")
    .action(restoreBackup);
};
