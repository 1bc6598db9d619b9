import path from "node:path";
import { test } from "node:test";

const folder = process.env.REAL_DATA_DIR;

export const realFile = (name) => path.join(folder, name);

/** A test over real files, which are not part of the project. It runs when REAL_DATA_DIR names their folder. */
export const realDataTest = (title, body) =>
  test(title, { skip: !folder && "REAL_DATA_DIR is not set" }, body);
