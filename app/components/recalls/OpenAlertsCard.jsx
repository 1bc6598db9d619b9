import { useState } from "react";
import { alertName, isOpenFor } from "../../../core/recalls/review.js";
import useDeviceAlerts from "../../hooks/useDeviceAlerts.js";
import useGo from "../../hooks/useGo.js";
import useWording from "../../hooks/useWording.js";
import VerdictPill from "../alerts/VerdictPill";
import Button from "../common/Button";
import Notice from "../common/Notice";
import Row from "../common/Row";

const FEW = 3;

/** The alerts that still hang over a device, most certain first. Nothing when there are none. */
export default function OpenAlertsCard({ device }) {
  const { t } = useWording();
  const go = useGo();
  const [showsAll, setShowsAll] = useState(false);
  const open = (useDeviceAlerts(device).rows ?? [])
    .flatMap(({ match }) => (match && isOpenFor(device, match) ? match : []))
    .sort((a, b) => a.rank - b.rank);
  if (open.length === 0) return null;
  return (
    <Notice
      tone={open[0].verdict === "affected" ? "danger" : "warning"}
      title={t("Open alerts: {{total}}", { total: open.length })}
    >
      {open.slice(0, showsAll ? undefined : FEW).map(({ id, alertId, verdict }) => (
        <Row key={id} spread gap={0}>
          <Button
            label={alertName(alertId)}
            kind="plain"
            style={{ paddingHorizontal: 0 }}
            onPress={() => go("AlertReview", { id: alertId, equipmentId: device.id })}
          />
          <VerdictPill verdict={verdict} />
        </Row>
      ))}
      {!showsAll && open.length > FEW && (
        <Button label={t("Show all")} kind="plain" onPress={() => setShowsAll(true)} />
      )}
    </Notice>
  );
}
