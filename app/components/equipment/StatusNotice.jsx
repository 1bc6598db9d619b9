import { causeKey } from "../../../core/equipment/status.js";
import useWording from "../../hooks/useWording.js";
import Notice from "../common/Notice";
import Text from "../common/Text";
import { CAUSES } from "./causes.js";

/** Why a device is not in use. A requester's card has no causes, so it shows the warning alone. */
export default function StatusNotice({ device: { status, causes = [], retirement } }) {
  const { t, format } = useWording();
  if (status === "retired" && retirement) {
    const title = t("Retired on {{day}} by {{name}}", {
      day: format.day(retirement.at),
      name: retirement.byName,
    });
    return <Notice tone="neutral" title={title} message={retirement.reason} />;
  }
  if (status !== "out_of_service") return null;
  return (
    <Notice tone="danger" title={t("Do not use this device")}>
      {causes.map((cause) => (
        <Text key={causeKey(cause)} kind="small" tone="danger">
          {[t(CAUSES[cause.kind].label), cause.note].filter(Boolean).join(": ")} (
          {format.day(cause.at)}). {t(CAUSES[cause.kind].remedy)}
        </Text>
      ))}
    </Notice>
  );
}
