import { readFile } from "node:fs/promises";
import { getDocument, OPS } from "pdfjs-dist/legacy/build/pdf.mjs";

async function readPage(page) {
  const { items } = await page.getTextContent({ disableNormalization: true });
  const { fnArray, argsArray } = await page.getOperatorList();
  const { width, height } = page.getViewport({ scale: 25.4 / 72 });
  return {
    width,
    height,
    text: items
      .map(({ str, hasEOL }) => str + (hasEOL ? " " : ""))
      .join("")
      .replace(/\s+/g, " ")
      .trim(),
    images: argsArray
      .filter((_, index) => fnArray[index] === OPS.paintImageXObject)
      .map(([, pixelsWide, pixelsHigh]) => ({ width: pixelsWide, height: pixelsHigh })),
  };
}

/** `{text, images, pages}` of a PDF. Each page has its own `text` and `images`, and its size in millimetres. */
export async function readPdf(bytes) {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number += 1)
    pages.push(await readPage(await pdf.getPage(number)));
  await pdf.destroy();
  return {
    pages,
    text: pages.map(({ text }) => text).join(" "),
    images: pages.flatMap(({ images }) => images),
  };
}

/** Waits until the preview has drawn its first page, then shares the PDF and returns its bytes. */
export async function previewedPdf(person) {
  await person.page.locator("canvas[aria-busy=false]").first().waitFor();
  const download = person.page.waitForEvent("download");
  await person.control(/^(Share|Compartilhar)$/).click();
  return readFile(await (await download).path());
}
