import { equipmentTitle } from "../../../core/entities/equipment.js";
import Button from "../../components/common/Button";
import Card from "../../components/common/Card";
import Facts from "../../components/common/Facts";
import Pill from "../../components/common/Pill";
import Row from "../../components/common/Row";
import Screen from "../../components/common/Screen";
import WithRecord from "../../components/records/WithRecord";
import { CRITICALITY, EQUIPMENT_STATUS } from "../../constants/labels.js";
import { useWorkplace } from "../../contexts/WorkplaceContext.js";
import useGo from "../../hooks/useGo.js";
import { useRecord } from "../../hooks/useLive.js";
import useRouteSlots from "../../hooks/useRouteSlots.js";
import useWording from "../../hooks/useWording.js";

function Detail({ device }) {
  const { t } = useWording();
  const go = useGo();
  const { user } = useWorkplace();
  const site = useRecord("Site", device.siteId);
  const actions = useRouteSlots("deviceAction").filter(({ when }) => when?.(device, user) ?? true);

  return (
    <Screen title={device.tag}>
      <Card
        title={equipmentTitle(device)}
        accessory={<Pill of={EQUIPMENT_STATUS[device.status]} />}
      >
        <Facts
          items={[
            [t("Manufacturer"), device.manufacturer],
            [t("Model"), device.model],
            [t("Serial"), device.serial],
            [t("Registration number"), device.regRegistration],
            [t("Site"), site?.name],
            [t("Sector"), device.sector],
            [t("Criticality"), t(CRITICALITY[device.criticality].label)],
          ]}
        />
      </Card>
      <Row fill={150}>
        {actions.map(({ route, label, icon }) => (
          <Button
            key={route}
            label={t(label)}
            icon={icon}
            kind="outline"
            onPress={() => go(route, { equipmentId: device.id })}
          />
        ))}
      </Row>
    </Screen>
  );
}

export default function EquipmentDetailScreen({ id }) {
  return (
    <WithRecord entity="Equipment" id={id}>
      {(device) => <Detail device={device} />}
    </WithRecord>
  );
}
