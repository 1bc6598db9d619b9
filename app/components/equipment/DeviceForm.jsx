import useLive from "../../hooks/useLive.js";
import Loading from "../common/Loading";
import Screen from "../common/Screen";
import RecordForm from "../records/RecordForm";

/** A RecordForm for a device. A new one starts at the user's site, when they have only one. */
export default function DeviceForm({ initial, ...props }) {
  const { data: sites } = useLive([], (store) => store.list("Site", { limit: 2 }));
  if (!sites)
    return (
      <Screen>
        <Loading />
      </Screen>
    );
  const place = !props.id && sites.length === 1 && { siteId: sites[0].id };
  return <RecordForm entity="Equipment" initial={{ ...place, ...initial }} {...props} />;
}
