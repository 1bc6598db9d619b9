import { createHash } from "node:crypto";

export { randomUUID } from "node:crypto";
export const CryptoDigestAlgorithm = { SHA256: "sha256" };
export const digest = async (algorithm, bytes) =>
  Uint8Array.from(createHash(algorithm).update(bytes).digest()).buffer;
