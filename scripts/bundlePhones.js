// Bundles the JavaScript for iOS and Android, which catches imports that only the web accepts.
import { runExpo } from "./lib/project.js";

runExpo([
  "export",
  "--platform",
  "ios",
  "--platform",
  "android",
  "--no-bytecode",
  "--no-minify",
  "--output-dir",
  "dist",
]);
