import useWording from "../../hooks/useWording.js";
import Notice from "../common/Notice";
import Text from "../common/Text";
import { CAUSES } from "./causes.js";

/** A requester's card has no causes, so it shows the warning alone. */
export default function OutOfServiceNotice({ device, children }) {
  const { t, format } = useWording();
  if (device.status !== "out_of_service") return null;
  return (
    <Notice tone="danger" title={t("Do not use this device")}>
      {device.causes?.map(({ kind, ref, at, note }) => (
        <Text key={`${kind}/${ref}`} kind="small" tone="danger">
          {t(CAUSES[kind].label)}
          {note ? `: ${note}` : ""} ({format.day(at)}). {t(CAUSES[kind].remedy)}
        </Text>
      ))}
      {children}
    </Notice>
  );
}
