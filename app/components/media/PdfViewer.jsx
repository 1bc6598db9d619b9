import { fromByteArray } from "base64-js";
import { useMemo } from "react";
import PdfWebView from "./PdfWebView";

const WEB_VIEW = { style: { flex: 1, backgroundColor: "transparent" }, scrollEnabled: false };

/** Fills its parent with the pages of a PDF. */
export default function PdfViewer({ bytes, ...props }) {
  const data = useMemo(() => fromByteArray(bytes), [bytes]);
  return <PdfWebView data={data} {...props} dom={WEB_VIEW} />;
}
