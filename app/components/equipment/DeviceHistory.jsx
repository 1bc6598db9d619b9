import useLive from "../../hooks/useLive.js";
import useRouteSlots from "../../hooks/useRouteSlots.js";
import useWording from "../../hooks/useWording.js";
import EmptyState from "../common/EmptyState";
import FirstFew from "../common/FirstFew";
import ListRow from "../common/ListRow";
import Loading from "../common/Loading";
import { CAUSES } from "./causes.js";

function ReleaseRow({ record }) {
  const { t, format } = useWording();
  return (
    <ListRow
      icon="shield-checkmark-outline"
      tone="success"
      title={t("Released to service")}
      lines={[
        `${format.dateTime(record.at)} · ${record.byName}`,
        record.causes.map(({ kind }) => t(CAUSES[kind].label)).join("; "),
        record.reason,
      ]}
    />
  );
}

async function readEntries(store, sources, equipmentId) {
  const lists = await Promise.all(
    sources.map(async ({ entity, dateOf, Row }) =>
      (await store.find(entity, "equipmentId", equipmentId)).map((record) => ({
        key: `${entity}/${record.id}`,
        at: dateOf(record) ?? "",
        Row,
        record,
      })),
    ),
  );
  return lists.flat();
}

/** What the routes offer under `deviceHistory`, and the device's releases, newest first. */
export default function DeviceHistory({ device }) {
  const { t } = useWording();
  const sources = useRouteSlots("deviceHistory");
  const { data, error } = useLive(
    sources.map(({ entity }) => entity),
    (store) => readEntries(store, sources, device.id),
    device.id,
  );
  if (error) return <EmptyState title={t("This list could not be read")} />;
  if (!data) return <Loading />;

  const releases = device.releases.map((record, key) => ({
    key,
    at: record.at,
    Row: ReleaseRow,
    record,
  }));
  const entries = [...data, ...releases].sort((a, b) => (a.at < b.at ? 1 : -1));
  if (entries.length === 0)
    return (
      <EmptyState
        icon="time-outline"
        title={t("No history yet")}
        message={t("Work orders, calibrations and movements appear here.")}
      />
    );
  return (
    <FirstFew items={entries}>
      {({ key, Row, record }) => <Row key={key} record={record} />}
    </FirstFew>
  );
}
