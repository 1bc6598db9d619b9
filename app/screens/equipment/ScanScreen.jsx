import { useEffect, useState } from "react";
import Card from "../../components/common/Card";
import Screen from "../../components/common/Screen";
import QrScanner from "../../components/equipment/QrScanner";
import UnknownCode from "../../components/equipment/UnknownCode";
import CameraAccess from "../../components/media/CameraAccess";
import TagEntry from "../../components/media/TagEntry";
import useGo from "../../hooks/useGo.js";
import useLive from "../../hooks/useLive.js";
import { findDevice } from "../../utils/equipment/findDevice.js";

/** Opens the device whose label is scanned or whose tag is typed, or route `next` for that device. */
export default function ScanScreen({ next }) {
  const go = useGo();
  const [code, setCode] = useState("");
  // A live query, so a device that arrives with the next sync opens by itself.
  const found = useLive(["Equipment"], (store) => code && findDevice(store, code), code);
  const id = found.data?.id;

  useEffect(() => {
    if (id) go.replace(next ?? "Equipment", next ? { equipmentId: id } : { id });
  }, [id, next, go]);

  return (
    <Screen>
      <CameraAccess>
        <QrScanner onCode={setCode} />
      </CameraAccess>
      {code !== "" && !id && !found.isLoading && <UnknownCode code={code} />}
      <Card>
        <TagEntry onFound={(device) => setCode(device.id)} onUnknown={setCode} />
      </Card>
    </Screen>
  );
}
