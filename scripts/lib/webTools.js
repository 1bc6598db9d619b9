/** Files that the web app loads at run time, served by us from `/tools` so that no CDN is called. */
export const WEB_TOOLS = {
  "pdf.worker.min.mjs": "pdfjs-dist/legacy/build/pdf.worker.min.mjs",
  "zxing_reader.wasm": "zxing-wasm/dist/reader/zxing_reader.wasm",
};
