import { generateKeyPairSync } from "node:crypto";
import forge from "node-forge";

const { pki, md } = forge;
const DAY_MS = 86_400_000;
const IP_ADDRESS = 7;

/** `{name, key, cert}` in PEM: a server's for `ip`, or else an authority's. A root has no `issuer`. */
export function issueCertificate(name, { issuer, ip, days = 1 } = {}) {
  const { publicKey, privateKey: key } = generateKeyPairSync("rsa", {
    modulusLength: 2048,
    publicKeyEncoding: { type: "spki", format: "pem" },
    privateKeyEncoding: { type: "pkcs8", format: "pem" },
  });
  const signer = issuer ?? { name, key };
  const certificate = pki.createCertificate();
  certificate.publicKey = pki.publicKeyFromPem(publicKey);
  certificate.serialNumber = "01";
  certificate.validity.notBefore = new Date(Date.now() - 7 * DAY_MS);
  certificate.validity.notAfter = new Date(Date.now() + days * DAY_MS);
  certificate.setSubject([{ name: "commonName", value: name }]);
  certificate.setIssuer([{ name: "commonName", value: signer.name }]);
  certificate.setExtensions([
    ip
      ? { name: "subjectAltName", altNames: [{ type: IP_ADDRESS, ip }] }
      : { name: "basicConstraints", cA: true, critical: true },
  ]);
  certificate.sign(pki.privateKeyFromPem(signer.key), md.sha256.create());
  return { name, key, cert: pki.certificateToPem(certificate) };
}
