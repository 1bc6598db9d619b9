// dados.anvisa.gov.br sends its certificate without the intermediate one that links it to a root.
// Browsers look the missing one up, and Node does not.
import { readFile } from "node:fs/promises";
import tls from "node:tls";

/** Sectigo Public Server Authentication CA OV R36, valid until 21 March 2036. */
export const REGULATOR_INTERMEDIATE = new URL("./sectigo-ov-r36.pem", import.meta.url);

const CHAIN_IS_INCOMPLETE = "UNABLE_TO_VERIFY_LEAF_SIGNATURE";

/** What Node trusts by default, all of which a `ca` option replaces. Node 20 has no call for it. */
async function defaultCertificates() {
  if (tls.getCACertificates) return tls.getCACertificates();
  const extra = await readFile(process.env.NODE_EXTRA_CA_CERTS ?? "", "utf8").catch(() => []);
  return tls.rootCertificates.concat(extra);
}

/**
 * `fetch`, tried again with the certificate in `intermediateFile` if the server's chain is
 * incomplete. The chain must still end at a trusted root and name the host.
 */
export async function fetchWithIntermediate(
  url,
  options,
  intermediateFile = REGULATOR_INTERMEDIATE,
) {
  try {
    return await fetch(url, options);
  } catch (error) {
    if (error.cause?.code !== CHAIN_IS_INCOMPLETE) throw error;
  }
  const undici = await import("undici");
  const ca = [...(await defaultCertificates()), await readFile(intermediateFile, "utf8")];
  // With no pipelining, the connection closes when the response ends.
  const dispatcher = new undici.Agent({ connect: { ca }, pipelining: 0 });
  return undici.fetch(url, { ...options, dispatcher });
}
