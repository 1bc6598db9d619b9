import { installWhatIsMissing } from "./lib/project.js";
import { buildWebIfStale } from "./lib/webBuild.js";

installWhatIsMissing();
await buildWebIfStale();

process.argv = [...process.argv.slice(0, 2), process.argv.includes("--demo") ? "demo" : "start"];
await import("../server/cli.js");
