// expo-print ignores its HTML in a browser, so there the same HTML is set as real text by pdfmake.
import htmlToPdfmake from "html-to-pdfmake";
import pdfmake from "pdfmake/build/pdfmake.js";
import fonts from "pdfmake/build/vfs_fonts.js";
import { i18n } from "../language.js";
import { asCodePoint, withinFont } from "../reports/missingLetters.js";
import { toPoints } from "../reports/pageSize.js";

const BLOCK = /^(DIV|P|H\d|TABLE|THEAD|TBODY|TR|TD|TH|UL|OL|LI|BR|IMG|svg)$/;
const ROOM_PT = 56;
const SMALL_PRINT = { fontSize: 8, color: "#4B5563" };

const rules = (width, across, down) => ({
  hLineWidth: () => width,
  vLineWidth: () => width,
  paddingLeft: () => across,
  paddingRight: () => across,
  paddingTop: () => down,
  paddingBottom: () => down,
});

pdfmake.addVirtualFileSystem(fonts);
pdfmake.addTableLayouts({ ruled: rules(0.5, 5, 3), bare: rules(0, 0, 0) });

/** Drops the white space that a browser would not draw, which pdfmake would set as empty lines. */
function collapseSpace(parent) {
  const isEdge = (sibling) =>
    BLOCK.test((sibling ?? parent).nodeName) || parent.nodeName === "BODY";
  for (const node of [...parent.childNodes]) {
    if (node.nodeType === Node.TEXT_NODE) {
      let text = node.data.replace(/[ \t\r\n]+/g, " ");
      if (isEdge(node.previousSibling)) text = text.replace(/^ /, "");
      if (isEdge(node.nextSibling)) text = text.replace(/ $/, "");
      node.data = text;
    } else collapseSpace(node);
  }
}

const pageFooter = (title, margin) => (page, pages) => ({
  columns: [title, { text: `${page} / ${pages}`, alignment: "right", width: 60 }],
  ...SMALL_PRINT,
  margin: [margin, 12, margin, 0],
});

/** Keeps a heading off the foot of a page. `pageBreakBefore` would lay everything out again for each. */
const withRoomUnder = (heading) => ({
  stack: [heading, { canvas: [{ type: "line", x1: 0, x2: 0, y1: ROOM_PT, y2: ROOM_PT }] }],
  unbreakable: true,
  marginBottom: -ROOM_PT,
});

let roboto;

async function openFont() {
  const { font } = (await pdfmake.createPdf({ content: [] }).getStream()).provideFont("Roboto");
  return (letter) => font.hasGlyphForCodePoint(letter.codePointAt(0));
}

/** A report spells out what the font lacks, and says so. A label has room only for a mark. */
async function contentOf(body, isReport) {
  const hasLetter = await (roboto ??= openFont());
  let isSpelledOut = false;
  function standIn(letter) {
    isSpelledOut = isReport;
    return isReport ? asCodePoint(letter) : "\ufffd";
  }
  const content = htmlToPdfmake(body.innerHTML, {
    tableAutoSize: true,
    removeTagClasses: true,
    defaultStyles: { p: null, table: null, th: null, h1: null, h2: null },
    replaceText: (text) => withinFont(text, hasLetter, standIn),
  }).map((node) => (node.nodeName === "H2" ? withRoomUnder(node) : node));
  if (!isSpelledOut) return content;
  const text = i18n.t(
    "Characters that this PDF's font lacks are given by their Unicode numbers, as [U+…]. The app shows them as they were typed.",
  );
  return [...content, { text, ...SMALL_PRINT, marginTop: 8 }];
}

export async function typeset(html, page) {
  const { body, title } = new DOMParser().parseFromString(html, "text/html");
  collapseSpace(body);
  const margin = toPoints(page.margin);
  const pdf = pdfmake.createPdf({
    info: { title },
    pageSize: { width: toPoints(page.width), height: toPoints(page.height) },
    pageOrientation: page.width > page.height ? "landscape" : "portrait",
    pageMargins: margin,
    defaultStyle: { fontSize: 10 },
    content: await contentOf(body, Boolean(page.isNumbered)),
    footer: page.isNumbered ? pageFooter(title, margin) : undefined,
  });
  return new Uint8Array(await pdf.getBuffer());
}
