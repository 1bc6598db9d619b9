import Pill from "../common/Pill";
import { VERDICT } from "./labels.js";

export default function VerdictPill({ verdict }) {
  return <Pill of={VERDICT[verdict]} icon={VERDICT[verdict].icon} />;
}
