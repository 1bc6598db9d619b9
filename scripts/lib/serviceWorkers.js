import path from "node:path";
import { PAGE_EXCEPTIONS } from "../../core/paths.js";

const VISITOR_FILES = [
  "index.html",
  "_expo/static/js/web/{index,__common,__expo-metro-runtime}-*.js",
  "assets/**/*.ttf",
];
const ALL_FILES = ["index.html", "favicon.ico", "{_expo,assets,tools}/**/*"];

/**
 * Two service workers let the web app open offline. A visitor's keeps only what a visitor loads.
 * After sign-in the other keeps every screen and tool, and a new version of it waits to be asked,
 * because the open page may still need the old version's files.
 */
export async function writeServiceWorkers(folder) {
  const { generateSW } = await import("workbox-build");
  const write = (name, options) =>
    generateSW({
      swDest: path.join(folder, name),
      globDirectory: folder,
      globIgnores: [],
      maximumFileSizeToCacheInBytes: 64 * 1024 * 1024,
      dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
      navigateFallback: "/index.html",
      navigateFallbackDenylist: [PAGE_EXCEPTIONS],
      clientsClaim: true,
      inlineWorkboxRuntime: true,
      sourcemap: false,
      ...options,
    });
  await write("visitor-worker.js", { globPatterns: VISITOR_FILES, skipWaiting: true });
  await write("offline-worker.js", { globPatterns: ALL_FILES });
}
