import { useState } from "react";
import { invalid } from "../../../core/change/rejection.js";
import { inventorySheets } from "../../../core/inventory/columns.js";
import { readSheets } from "../../../core/tables/readSheets.js";
import Button from "../../components/common/Button";
import DropArea from "../../components/common/DropArea";
import Row from "../../components/common/Row";
import Screen from "../../components/common/Screen";
import Stepper from "../../components/common/Stepper";
import Text from "../../components/common/Text";
import ColumnsStep from "../../components/inventory/ColumnsStep";
import ReviewStep from "../../components/inventory/ReviewStep";
import ValuesStep from "../../components/inventory/ValuesStep";
import { useFeedback } from "../../contexts/FeedbackContext.js";
import { useWorkplace } from "../../contexts/WorkplaceContext.js";
import useGo from "../../hooks/useGo.js";
import useInventoryImport from "../../hooks/useInventoryImport.js";
import useWording from "../../hooks/useWording.js";

const [FILE, COLUMNS, VALUES, REVIEW] = [0, 1, 2, 3];

export default function InventoryImportScreen() {
  const { t } = useWording();
  const go = useGo();
  const { notify } = useFeedback();
  const { engine } = useWorkplace();
  const plan = useInventoryImport();
  const [step, setStep] = useState(FILE);
  const [file, setFile] = useState(null);
  const [sheet, setSheet] = useState(null);

  async function open({ name, bytes }) {
    // Rows are told from duplicates by what this device knows.
    if (!engine.status.read().isComplete)
      throw invalid("This device has not finished its first sync. Stay connected.");
    const sheets = inventorySheets(await readSheets(bytes));
    setFile({ name, sheets });
    setSheet(sheets[0]);
    setStep(COLUMNS);
  }

  async function save() {
    await plan.save();
    notify(
      t("Devices added: {{added}}. Updated: {{updated}}.", {
        added: plan.ready.length,
        updated: plan.updates.length,
      }),
    );
    go("EquipmentList");
  }

  const unanswered = plan.questions.filter(({ answer }) => answer === undefined).length;
  const { waiting, ...forward } =
    {
      [COLUMNS]: {
        label: t("Next"),
        disabled: Object.values(sheet?.mapping ?? {}).every((column) => column === undefined),
        onPress: () => plan.read(sheet).then(() => setStep(VALUES)),
      },
      [VALUES]: { label: t("Next"), waiting: unanswered, onPress: () => setStep(REVIEW) },
      [REVIEW]: { label: t("Import"), waiting: plan.undecided.length, onPress: save },
    }[step] ?? {};

  return (
    <Screen
      key={step}
      footer={
        step > FILE && (
          <>
            {waiting > 0 && (
              <Text kind="small" muted role="status">
                {t("Left to decide: {{total}}", { total: waiting })}
              </Text>
            )}
            <Row fill={120}>
              <Button label={t("Previous")} kind="outline" onPress={() => setStep(step - 1)} />
              <Button disabled={waiting > 0} {...forward} />
            </Row>
          </>
        )
      }
    >
      <Stepper steps={[t("File"), t("Columns"), t("Values"), t("Review")]} current={step} />
      {step === FILE && (
        <>
          <DropArea
            label={t("Choose a CSV or XLSX file")}
            hint={t("One device to a row, under headings in English or Portuguese")}
            onFile={open}
          />
          <Text kind="small" muted>
            {t(
              "Nothing is saved until the last step. Devices that are already registered are not added again.",
            )}
          </Text>
        </>
      )}
      {step === COLUMNS && <ColumnsStep {...file} sheet={sheet} onChange={setSheet} />}
      {step === VALUES && <ValuesStep plan={plan} />}
      {step === REVIEW && <ReviewStep plan={plan} />}
    </Screen>
  );
}
