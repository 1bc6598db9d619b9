import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { gzipSync } from "node:zlib";
import { inProject, runExpo } from "./project.js";
import { writeServiceWorker } from "./serviceWorker.js";
import { WEB_TOOLS } from "./webTools.js";

const SOURCES = ["app", "core", "scripts/lib", "package-lock.json"];
const NOT_SOURCE = /^(node_modules|test|dist|android|ios|\..*)$/;
const COMPRESSIBLE = /\.(m?js|css|ttf|wasm|html)$/;
const STAMP = "build.txt";

function filesUnder(target) {
  if (!fs.statSync(target).isDirectory()) return [target];
  return fs
    .readdirSync(target)
    .sort()
    .filter((name) => !NOT_SOURCE.test(name))
    .flatMap((name) => filesUnder(path.join(target, name)));
}

function sourceHash() {
  const hash = createHash("sha256");
  for (const file of SOURCES.flatMap((source) => filesUnder(inProject(source)))) {
    hash.update(path.relative(inProject(), file)).update(fs.readFileSync(file));
  }
  return hash.digest("hex");
}

/** Builds the web app into `web/`, unless the build there is of these very sources. */
export async function buildWebIfStale() {
  const stamp = sourceHash();
  const built = inProject("web", STAMP);
  if (fs.existsSync(built) && fs.readFileSync(built, "utf8") === stamp) return;

  console.log("Building the web app…");
  const output = inProject("web.next");
  runExpo(["export", "--platform", "web", "--output-dir", output]);
  for (const [name, source] of Object.entries(WEB_TOOLS)) {
    fs.cpSync(inProject("node_modules", source), path.join(output, "tools", name));
  }
  writeServiceWorker(output);
  for (const name of fs
    .readdirSync(output, { recursive: true })
    .filter((file) => COMPRESSIBLE.test(file))) {
    const file = path.join(output, name);
    if (fs.statSync(file).isFile()) fs.writeFileSync(`${file}.gz`, gzipSync(fs.readFileSync(file)));
  }
  fs.writeFileSync(path.join(output, STAMP), stamp);
  fs.rmSync(inProject("web"), { recursive: true, force: true });
  fs.renameSync(output, inProject("web"));
}
