/** Files that the web app loads at run time, served by us from `/tools` so that no CDN is called. */
export const WEB_TOOLS = {
  "pdf.worker.min.mjs": "pdfjs-dist/legacy/build/pdf.worker.min.mjs",
  "zxing_reader.wasm": "zxing-wasm/dist/reader/zxing_reader.wasm",
  "tesseract-worker.js": "tesseract.js/dist/worker.min.js",
  "tesseract-core.js": "tesseract.js-core/tesseract-core-simd-lstm.js",
  "tesseract-core-simd-lstm.wasm": "tesseract.js-core/tesseract-core-simd-lstm.wasm",
  "por.traineddata.gz": "@tesseract.js-data/por/4.0.0_best_int/por.traineddata.gz",
};
