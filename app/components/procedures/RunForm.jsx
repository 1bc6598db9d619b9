import { useWatch } from "react-hook-form";
import { runFormSchema } from "../../../core/entities/procedureRun.js";
import { overallVerdict } from "../../../core/procedures/verdict.js";
import useGo from "../../hooks/useGo.js";
import useWording from "../../hooks/useWording.js";
import Card from "../common/Card";
import TextField from "../form/TextField";
import RecordForm from "../records/RecordForm";
import DeviceLink from "./DeviceLink";
import ResultNotice from "./ResultNotice";
import StepCard, { typedVerdict } from "./StepCard";

function LiveResult({ form, steps }) {
  const { t } = useWording();
  const results = useWatch({ control: form.control, name: "results" });
  const verdicts = steps.map((step, index) => typedVerdict(step, results[index]));
  const pass = overallVerdict(verdicts);
  const left = verdicts.filter((verdict) => verdict === null).length;
  const lines = [
    left > 0 && t("Steps left: {{left}}", { left }),
    pass === false && t("Saving takes the device out of service."),
  ];
  return <ResultNotice pass={pass} message={lines.filter(Boolean).join("\n")} />;
}

function RunFields({ form, device }) {
  const { t } = useWording();
  // From the form, so that a draft keeps the steps that it answered even if the template changes.
  const steps = form.getValues("steps");
  return (
    <>
      <DeviceLink device={device} />
      {steps.map((step, index) => (
        <StepCard key={index} form={form} step={step} index={index} />
      ))}
      <LiveResult form={form} steps={steps} />
      <Card>
        <TextField
          form={form}
          name="standard"
          label={t("Reference standard used")}
          hint={t("The analyzer or standard, with its certificate number.")}
        />
        <TextField form={form} name="notes" label={t("Notes")} type="paragraph" />
      </Card>
    </>
  );
}

export default function RunForm({ device, template, workOrderId = null }) {
  const { t } = useWording();
  const go = useGo();
  const { steps } = template;
  const results = steps.map(({ type }, stepIndex) => ({ stepIndex, type, ok: null, measured: "" }));
  return (
    <RecordForm
      entity="ProcedureRun"
      schema={runFormSchema}
      title={template.name}
      action={t("Save run")}
      draftName={`ProcedureRun/${device.id}/${template.id}/${workOrderId}`}
      initial={{ equipmentId: device.id, templateId: template.id, workOrderId, steps, results }}
      onSaved={(id) => go.replace("Run", { id })}
    >
      {(form) => <RunFields form={form} device={device} />}
    </RecordForm>
  );
}
