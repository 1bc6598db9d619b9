import { invalid } from "../../core/change/rejection.js";
import { SOURCE_LIMITS } from "../../core/recalls/sourceLimits.js";
import { transferTimeout } from "./apiClient.js";
import { api } from "./sessionService.js";

export const fetchSources = async () => (await api.get("/operator/sources")).data;

export const fetchLeads = async ({ after }) =>
  (await api.get("/operator/leads", { params: { after } })).data;

export const hasAlert = (number) =>
  api.get(`/public/alerts/anvisa-${number}`).then(
    () => true,
    (error) => (error.status === 404 ? false : Promise.reject(error)),
  );

export const saveAlert = async (fields) => (await api.post("/operator/alerts", fields)).data;

export const switchDownload = (isOn) => api.post("/operator/download", { isOn });

/** Sends a document picker's files straight from disk. `onProgress` gets the share sent, from 0 to 1. */
export async function uploadSources(assets, onProgress) {
  const bytes = assets.reduce((sum, { size }) => sum + (size ?? 0), 0);
  if (bytes > SOURCE_LIMITS.bytes || assets.length > SOURCE_LIMITS.files)
    throw invalid("Send at most 500 files and 500 MB at a time");
  const form = new FormData();
  for (const { file, uri, name } of assets)
    form.append("file", file ?? { uri, name, type: "application/octet-stream" }, name);
  await api.post("/operator/imports", form, {
    timeout: transferTimeout(bytes),
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
}
