import { hasRole, MANAGERS } from "../../../core/access.js";
import { equipmentTitle } from "../../../core/entities/equipment.js";
import Button from "../../components/common/Button";
import EmptyState from "../../components/common/EmptyState";
import ListRow from "../../components/common/ListRow";
import Pill from "../../components/common/Pill";
import Screen from "../../components/common/Screen";
import { sectorOptions } from "../../components/equipment/PlaceFields";
import RecordList from "../../components/records/RecordList";
import { EQUIPMENT_STATUS } from "../../constants/labels.js";
import { useWorkplace } from "../../contexts/WorkplaceContext.js";
import useGo from "../../hooks/useGo.js";
import { useRecords } from "../../hooks/useLive.js";
import useWording from "../../hooks/useWording.js";

export default function EquipmentListScreen({ selectedId }) {
  const { t, optionsOf } = useWording();
  const go = useGo();
  const { user } = useWorkplace();
  const sites = useRecords("Site", { orderBy: ["name"] });
  const siteName = (id) => sites.find((site) => site.id === id)?.name;

  const filters = ({ siteId }) => [
    {
      field: "siteId",
      label: t("Site"),
      options: sites.map(({ id, name }) => ({ value: id, label: name })),
    },
    {
      field: "sector",
      label: t("Sector"),
      options: sectorOptions(
        sites.filter(({ id }) => !siteId || id === siteId).flatMap((site) => site.sectors),
      ),
    },
    { field: "status", label: t("Status"), options: optionsOf(EQUIPMENT_STATUS) },
  ];

  return (
    <Screen
      scroll={false}
      actions={
        hasRole(user, MANAGERS) && (
          <Button
            label={t("Register equipment")}
            icon="add"
            iconOnly
            onPress={() => go("EquipmentNew")}
          />
        )
      }
    >
      <RecordList
        name="equipment"
        entity="Equipment"
        orderBy={["tagKey"]}
        filters={filters}
        empty={
          <EmptyState
            icon="hardware-chip-outline"
            title={t("No equipment yet – register or scan")}
          />
        }
        renderRow={(device) => (
          <ListRow
            title={equipmentTitle(device)}
            lines={[
              [device.manufacturer, device.model].join(" ").trim(),
              [siteName(device.siteId), device.sector].filter(Boolean).join(" · "),
            ]}
            selected={device.id === selectedId}
            onPress={() => go("Equipment", { id: device.id })}
          >
            <Pill of={EQUIPMENT_STATUS[device.status]} />
          </ListRow>
        )}
      />
    </Screen>
  );
}
