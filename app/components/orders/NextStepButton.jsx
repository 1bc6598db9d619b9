import { isWorkable, maySignOrder } from "../../../core/entities/workOrder.js";
import { useWorkplace } from "../../contexts/WorkplaceContext.js";
import useGo from "../../hooks/useGo.js";
import useOrderPdf from "../../hooks/useOrderPdf.js";
import useWording from "../../hooks/useWording.js";
import { runningTimer } from "../../utils/orders/workDraft.js";
import Button from "../common/Button";

export const hasNextStep = (user, order) =>
  order.status === "done" || maySignOrder(user, order) || isWorkable(user, order);

/** The one thing to do next with an order: work on it, sign it or read its PDF. */
export default function NextStepButton({ order }) {
  const { t } = useWording();
  const { store, user } = useWorkplace();
  const go = useGo();
  const openPdf = useOrderPdf();
  const { id, status, holdReason } = order;

  if (status === "done")
    return (
      <Button label={t("Open PDF")} icon="document-text-outline" onPress={() => openPdf(order)} />
    );
  if (status === "awaiting_signature")
    return (
      <Button
        label={t("Review and sign")}
        icon="create-outline"
        onPress={() => go("OrderSignature", { id })}
      />
    );

  const isUnderWay = status === "in_progress" && !holdReason;
  async function work() {
    if (!isUnderWay) await store.update("WorkOrder", id, runningTimer(store.now()));
    go("OrderWork", { id });
  }
  return (
    <Button
      label={status === "in_progress" ? t("Continue work") : t("Start work")}
      icon="play"
      kind={order.assigneeId === user.id ? "main" : "outline"}
      onPress={work}
    />
  );
}
