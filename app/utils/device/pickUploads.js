import { getDocumentAsync } from "expo-document-picker";

/** Opens the system's file picker for several files, and leaves them unread. Empty when the user backs out. */
export const pickUploads = async () => (await getDocumentAsync({ multiple: true })).assets ?? [];
