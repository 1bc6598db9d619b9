import { useWorkplace } from "../../contexts/WorkplaceContext.js";
import useWording from "../../hooks/useWording.js";
import { progressOf, stoppedTimer, workDraftName } from "../../utils/orders/workDraft.js";
import ReasonSheet from "../common/ReasonSheet";

/** Puts an order on hold, and sends the work so far so that a colleague could take it over. */
export default function HoldSheet({ order, onHeld, onClose }) {
  const { t } = useWording();
  const { store } = useWorkplace();

  async function hold(holdReason) {
    const name = workDraftName(order.id);
    const progress = progressOf(order, await store.drafts.read(name));
    const payload = { ...progress, ...stoppedTimer(order, store.now()), holdReason };
    await store.update("WorkOrder", order.id, payload, { draft: name });
    onHeld?.();
  }

  return (
    <ReasonSheet
      title={t("Put on hold")}
      message={order.ticketId && t("The requester sees this reason.")}
      suggestions={[t("Waiting for parts"), t("Waiting for the vendor"), t("Device in use")]}
      action={t("Put on hold")}
      onSubmit={hold}
      onClose={onClose}
    />
  );
}
