import { ORDER_STATUS, PRIORITY } from "../../constants/labels.js";
import { OUTCOME } from "../../constants/orderLabels.js";
import { useWorkplace } from "../../contexts/WorkplaceContext.js";
import useWording from "../../hooks/useWording.js";
import Pill from "../common/Pill";

export default function OrderPills({ order }) {
  const { t } = useWording();
  const { today } = useWorkplace();
  return (
    <>
      {order.holdReason ? (
        <Pill label={t("On hold")} tone="warning" icon="pause" />
      ) : (
        <Pill of={ORDER_STATUS[order.status]} />
      )}
      {order.isLive && order.priority === "urgent" && <Pill of={PRIORITY.urgent} />}
      {order.isLive && order.dueDate < today && <Pill label={t("Overdue")} tone="danger" />}
      {order.timerStartedAt && <Pill label={t("Timer running")} icon="stopwatch-outline" />}
      {order.finishedAt && order.outcome === "not_repaired" && <Pill of={OUTCOME.not_repaired} />}
    </>
  );
}
