import { timeZoneNames } from "../../../core/calendar.js";
import Card from "../../components/common/Card";
import SelectField from "../../components/form/SelectField";
import TextField from "../../components/form/TextField";
import RecordForm from "../../components/records/RecordForm";
import { useWorkplace } from "../../contexts/WorkplaceContext.js";
import useWording from "../../hooks/useWording.js";

export default function OrganizationScreen() {
  const { t } = useWording();
  const zones = timeZoneNames().map((zone) => ({ value: zone, label: zone.replaceAll("_", " ") }));
  return (
    <RecordForm entity="Organization" id={useWorkplace().user.orgId}>
      {(form) => (
        <Card>
          <TextField form={form} name="name" label={t("Name")} />
          <TextField
            form={form}
            name="taxId"
            type="code"
            label={t("CNPJ")}
            hint={t("Optional. It may contain letters.")}
          />
          <SelectField
            form={form}
            name="timeZone"
            label={t("Time zone")}
            hint={t("Due dates follow this zone's calendar.")}
            options={zones}
          />
        </Card>
      )}
    </RecordForm>
  );
}
