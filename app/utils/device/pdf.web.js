import { i18n } from "../language.js";
import { A4 } from "../reports/pageSize.js";

let typesetter = null;

/** The worker, and a promise that fails if it does, as when it cannot be loaded. The next PDF starts another. */
function startTypesetter() {
  const worker = new Worker(new URL("./typesetWorker.js", window.location.href));
  const broken = new Promise((_, reject) => {
    worker.onerror = () => {
      typesetter = null;
      worker.terminate();
      reject(new Error(i18n.t("The PDF could not be made. Check the connection and try again.")));
    };
  });
  return { worker, broken };
}

export async function htmlToPdf(html, page = A4) {
  const { worker, broken } = (typesetter ??= startTypesetter());
  const spellingNote = i18n.t(
    "Characters that this PDF's font lacks are given by their Unicode numbers, as [U+…]. The app shows them as they were typed.",
  );
  const { port1, port2 } = new MessageChannel();
  const reply = new Promise((resolve) => (port1.onmessage = ({ data }) => resolve(data)));
  worker.postMessage({ html: String(html), page, spellingNote }, [port2]);
  const { bytes, failure } = await Promise.race([reply, broken]).finally(() => port1.close());
  if (!bytes) throw new Error(failure);
  return bytes;
}
