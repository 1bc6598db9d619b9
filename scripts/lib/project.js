import { spawnSync } from "node:child_process";
import { existsSync, statSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

export const inProject = (...parts) =>
  path.join(fileURLToPath(new URL("../..", import.meta.url)), ...parts);

/** Runs a program to its end, and ends this process too if it fails. */
function run(command, args, options) {
  const { status, error } = spawnSync(command, args, {
    cwd: inProject(),
    stdio: "inherit",
    ...options,
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

export const runNode = (args, options) => run(process.execPath, args, options);

export const runNpm = (args, options) =>
  run("npm", args, { shell: process.platform === "win32", ...options });

export const runExpo = (args) =>
  runNode([inProject("node_modules/expo/bin/cli"), ...args], {
    cwd: inProject("app"),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" },
  });

export function installWhatIsMissing() {
  const installed = inProject("node_modules/.package-lock.json");
  const isCurrent =
    existsSync(installed) &&
    statSync(installed).mtimeMs + 5000 >= statSync(inProject("package-lock.json")).mtimeMs;
  if (!isCurrent) runNpm(["install", "--include=dev", "--no-save"]);
}
