import { drawSignature } from "./media.js";
import { previewedPdf, readPdf } from "./pdf.js";

/** Signs on the Signature screen, and reads the PDF that opens. */
export async function signAndRead(person) {
  await person.fill("Signer's name", "Rita Requester");
  await drawSignature(person);
  await person.tap("Sign and finish");
  return readPdf(await previewedPdf(person));
}
