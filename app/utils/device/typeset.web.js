// expo-print ignores its HTML in a browser, so there the same HTML is set as real text by pdfmake.
import htmlToPdfmake from "html-to-pdfmake";
import pdfmake from "pdfmake/build/pdfmake.js";
import fonts from "pdfmake/build/vfs_fonts.js";
import { toPoints } from "../reports/pageSize.js";

const BLOCK = /^(DIV|P|H\d|TABLE|THEAD|TBODY|TR|TD|TH|UL|OL|LI|BR|IMG|svg)$/;
const NO_ROOM_UNDER_HEADING = 0.91;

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
  fontSize: 8,
  color: "#4B5563",
  margin: [margin, 12, margin, 0],
});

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
    content: htmlToPdfmake(body.innerHTML, {
      tableAutoSize: true,
      defaultStyles: { p: null, table: null, th: null, h1: null, h2: null },
    }),
    footer: page.isNumbered ? pageFooter(title, margin) : undefined,
    pageBreakBefore: ({ headlineLevel, startPosition }) =>
      Boolean(headlineLevel) && startPosition.verticalRatio > NO_ROOM_UNDER_HEADING,
  });
  return new Uint8Array(await pdf.getBuffer());
}
