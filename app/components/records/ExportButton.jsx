import { useWorkplace } from "../../contexts/WorkplaceContext.js";
import useWording from "../../hooks/useWording.js";
import { shareCsv } from "../../utils/files/shareCsv.js";
import Button from "../common/Button";

/**
 * Shares every record of a list's `query` as `<name>.csv`. `toRows(records, store)` returns the
 * rows, header first, and may be async. `read` is the list's own, where it has one.
 */
export default function ExportButton({ name, entity, query, read, toRows }) {
  const { t } = useWording();
  const { store } = useWorkplace();

  async function share() {
    const records = await (read ? read(store, query) : store.list(entity, query));
    await shareCsv(name, await toRows(records, store));
  }

  return (
    <Button
      label={t("Export CSV")}
      icon="download-outline"
      kind="outline"
      iconOnly
      onPress={share}
    />
  );
}
