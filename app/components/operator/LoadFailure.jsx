import useWording from "../../hooks/useWording.js";
import { describeError } from "../../utils/language.js";
import Button from "../common/Button";
import Notice from "../common/Notice";

/** The operator's screens read the server, not the local store. */
export default function LoadFailure({ error, retry }) {
  const { t } = useWording();
  return (
    <Notice tone="danger" title={t("This screen needs the server")} message={describeError(error)}>
      <Button label={t("Try again")} kind="outline" onPress={retry} />
    </Notice>
  );
}
