import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { safeFileName } from "../fileName.js";

/** Offers bytes to other apps through the share sheet. `type` is a MIME type. */
export async function shareFile({ name, bytes, type }) {
  const file = new File(Paths.cache, safeFileName(name));
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}
