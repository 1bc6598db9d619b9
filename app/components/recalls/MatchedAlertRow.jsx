import useGo from "../../hooks/useGo.js";
import AlertRow from "../alerts/AlertRow";
import VerdictPill from "../alerts/VerdictPill";
import Pill from "../common/Pill";
import { stateLabel } from "./labels.js";

/** One of a device's alerts. It has no `match` until the server has seen the device. */
export default function MatchedAlertRow({ alert, match }) {
  const go = useGo();
  const params = { id: alert.id, equipmentId: match?.equipmentId };
  return (
    <AlertRow
      alert={alert}
      mark={alert.mark}
      lines={[alert.summary]}
      onPress={() => go("AlertReview", params)}
    >
      {match?.lapse !== "unmatched" && <VerdictPill verdict={match?.verdict ?? "check"} />}
      {match && <Pill of={stateLabel(match)} />}
    </AlertRow>
  );
}
