"use dom";

// With no worker file to fetch on a phone, pdf.js finds this module and runs it in the page.
import "pdfjs-dist/legacy/build/pdf.worker.mjs";
import PdfPages from "./PdfPages";

export default function PdfWebView(props) {
  return <PdfPages {...props} />;
}
