import { useWorkplace } from "../contexts/WorkplaceContext.js";
import { nextTurn } from "../utils/device/host";
import { labelsDocument } from "../utils/reports/labels.js";
import usePdfPreview from "./usePdfPreview.js";
import useWording from "./useWording.js";

/** Returns `preview(devices, layout)`, which opens their labels as a PDF to print or share. */
export default function useLabels() {
  const { t } = useWording();
  const { store } = useWorkplace();
  const preview = usePdfPreview();
  return async (devices, layout) =>
    preview(
      await labelsDocument({ devices, layout, t, nextTurn, sites: await store.list("Site") }),
    );
}
