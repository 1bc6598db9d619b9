import { phrase } from "../../../core/text.js";
import PdfPreviewScreen from "../../screens/media/PdfPreviewScreen";

export default [
  { name: "PdfPreview", path: "pdf", screen: PdfPreviewScreen, title: phrase("PDF preview") },
];
