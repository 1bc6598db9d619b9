import path from "node:path";
import { fileURLToPath } from "node:url";
import { UsageError } from "./errors.js";

function wholeNumber(env, name, fallback) {
  if (!env[name]) return fallback;
  if (!/^\d+$/.test(env[name])) throw new UsageError(`${name} must be a whole number`);
  return Number(env[name]);
}

export function readConfig(env = process.env) {
  return {
    port: wholeNumber(env, "PORT", 8080),
    host: env.HOST || "127.0.0.1",
    publicUrl: env.PUBLIC_URL?.replace(/\/+$/, "") || null,
    dataDir: path.resolve(env.DATA_DIR || "data"),
    databaseUrl: env.DATABASE_URL || null,
    rateLimitPerMinute: wholeNumber(env, "RATE_LIMIT_PER_MINUTE", 1200),
    logLevel: env.LOG_LEVEL || "info",
    webDir: fileURLToPath(new URL("../web", import.meta.url)),
  };
}
