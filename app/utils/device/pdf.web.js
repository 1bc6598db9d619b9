import { A4 } from "../reports/pageSize.js";

export async function htmlToPdf(html, page = A4) {
  const { typeset } = await import("./typeset.web.js");
  return typeset(String(html), page);
}
