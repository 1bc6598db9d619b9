import { buildWebIfStale } from "./lib/webBuild.js";

await buildWebIfStale();
