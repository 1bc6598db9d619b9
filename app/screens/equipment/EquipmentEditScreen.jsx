import Card from "../../components/common/Card";
import PlaceFields from "../../components/equipment/PlaceFields";
import ChipsField from "../../components/form/ChipsField";
import TextField from "../../components/form/TextField";
import RecordForm from "../../components/records/RecordForm";
import { CRITICALITY } from "../../constants/labels.js";
import useGo from "../../hooks/useGo.js";
import useWording from "../../hooks/useWording.js";

export default function EquipmentEditScreen({ id }) {
  const { t, optionsOf } = useWording();
  const go = useGo();
  return (
    <RecordForm
      entity="Equipment"
      id={id}
      onSaved={(savedId) => (id ? go.back() : go.replace("Equipment", { id: savedId }))}
    >
      {(form) => (
        <>
          <Card title={t("Identification")}>
            <TextField form={form} name="tag" type="code" label={t("Tag")} />
            <TextField form={form} name="name" label={t("Name")} />
            <TextField form={form} name="manufacturer" label={t("Manufacturer")} />
            <TextField form={form} name="model" label={t("Model")} />
            <TextField form={form} name="serial" type="code" label={t("Serial")} />
            <TextField
              form={form}
              name="regRegistration"
              type="digits"
              label={t("Registration number")}
              hint={t("The ANVISA number on the nameplate. Alerts are matched by it.")}
            />
          </Card>
          <Card title={t("Place and use")}>
            <PlaceFields form={form} />
            <ChipsField
              form={form}
              name="criticality"
              label={t("Criticality")}
              options={optionsOf(CRITICALITY)}
            />
          </Card>
        </>
      )}
    </RecordForm>
  );
}
