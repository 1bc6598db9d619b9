import useWording from "../../hooks/useWording.js";
import Notice from "../common/Notice";

/** Why a ticket came back after its last repair, while that is still to be put right. */
export default function ReopeningNotice({ ticket }) {
  const { t } = useWording();
  const reopening = ticket.isLive && ticket.timeline.findLast(({ kind }) => kind === "reopened");
  return reopening ? (
    <Notice tone="warning" title={t("Still broken")} message={reopening.reason} />
  ) : null;
}
