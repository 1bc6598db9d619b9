import { createHash, randomBytes } from "node:crypto";

export const newSecret = () => randomBytes(32).toString("base64url");

/** Only this digest of a token is stored, so a copy of the database signs nobody in. */
export const digest = (secret) => createHash("sha256").update(String(secret)).digest("hex");
