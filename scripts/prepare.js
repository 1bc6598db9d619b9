// npm runs this before packing and when installing from git, which both need the web build. It also
// runs it after every install in a checkout, which does not: `npm start` builds when it has to.
import { realpathSync } from "node:fs";
import path from "node:path";
import { inProject, installWhatIsMissing, runNode } from "./lib/project.js";

const command = process.env.npm_command;
const calledFrom = process.env.INIT_CWD ?? ".";
const isInCheckout = path.join(realpathSync(calledFrom), path.sep).startsWith(inProject());

if (process.argv.includes("--build")) {
  installWhatIsMissing();
  await import("./buildWeb.js");
} else if (["pack", "publish"].includes(command) || !isInCheckout) {
  // `npm pack` keeps standard output for the archive's name. The options that npm passes down are
  // the outer command's, and would misdirect an install here.
  const isOuterOption = (name) => /^npm_config_(global|prefix|dry_run|location)$/i.test(name);
  const env = Object.entries(process.env).filter(([name]) => !isOuterOption(name));
  runNode([inProject("scripts/prepare.js"), "--build"], {
    stdio: ["ignore", process.stderr, process.stderr],
    env: Object.fromEntries(env),
  });
}
