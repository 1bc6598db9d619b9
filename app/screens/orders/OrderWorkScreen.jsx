import { useState } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { missingFor } from "../../../core/cycle/orderContent.js";
import { isWorkable } from "../../../core/entities/workOrder.js";
import Button from "../../components/common/Button";
import LoadingScreen from "../../components/common/LoadingScreen";
import Notice from "../../components/common/Notice";
import Row from "../../components/common/Row";
import Screen from "../../components/common/Screen";
import Text from "../../components/common/Text";
import ChecklistMarks from "../../components/orders/ChecklistMarks";
import DiagnosisFields from "../../components/orders/DiagnosisFields";
import HoldSheet from "../../components/orders/HoldSheet";
import LaborTimer from "../../components/orders/LaborTimer";
import OrderRuns from "../../components/orders/OrderRuns";
import PartsAndPhotos from "../../components/orders/PartsAndPhotos";
import WorkStepper, { STEP } from "../../components/orders/WorkStepper";
import WithRecord from "../../components/records/WithRecord";
import { useWorkplace } from "../../contexts/WorkplaceContext.js";
import { useDraftSaving, useStoredDraft } from "../../hooks/useDraft.js";
import useGo from "../../hooks/useGo.js";
import useSchemaForm from "../../hooks/useSchemaForm.js";
import useWording from "../../hooks/useWording.js";
import { deviceOf } from "../../utils/orders/orderWording.js";
import { draftedWork, draftSchema, workDraftName } from "../../utils/orders/workDraft.js";
import { OrderDetail } from "./OrderScreen";

const missingBeforeSigning = (work) => missingFor(work, "awaiting_signature");

/** Follows the form by itself, so that typing does not redraw the whole screen. */
function StillMissing({ form }) {
  const { t } = useWording();
  const [checklist, diagnosis] = useWatch({
    control: form.control,
    name: ["checklist", "diagnosis"],
  });
  const { errors } = useFormState({ control: form.control });
  const needs = [
    ...missingBeforeSigning({ checklist, diagnosis }).map(({ text }) => t(text)),
    ...(Object.keys(errors).some((name) => name !== "photoUrls")
      ? [t("Check the marked fields")]
      : []),
  ];
  if (needs.length === 0) return null;
  const lines = [...needs, t("Take the signature")].map((need) => `• ${need}`);
  return <Notice tone="danger" title={t("Not finished yet")} message={lines.join("\n")} />;
}

function Execution({ order, draft }) {
  const { t } = useWording();
  const { store } = useWorkplace();
  const go = useGo();
  const [step, setStep] = useState(STEP.work);
  const [hasTried, setTried] = useState(false);
  const [isHolding, setHolding] = useState(false);
  const form = useSchemaForm(draftSchema, {
    initial: draftedWork(order, draft),
    async onSubmit(values) {
      if (missingBeforeSigning(values).length > 0) return setStep(STEP.work);
      await store.drafts.write(workDraftName(order.id), values);
      go("OrderSignature", { id: order.id });
    },
  });
  useDraftSaving(form, workDraftName(order.id));

  function finish() {
    setTried(true);
    if (!draftSchema.pick(["parts", "notes"]).isValidSync(form.getValues())) setStep(STEP.extras);
    return form.submit();
  }

  const [otherStep, otherLabel] =
    step === STEP.work ? [STEP.extras, t("Parts and photos")] : [STEP.work, t("Checklist")];

  return (
    <Screen
      key={step}
      title={order.number}
      footer={
        <>
          {hasTried && <StillMissing form={form} />}
          <Row fill={130} align="stretch">
            <Button
              label={otherLabel}
              kind="outline"
              style={styles.tall}
              onPress={() => setStep(otherStep)}
            />
            <Button label={t("Finish")} icon="checkmark" style={styles.tall} onPress={finish} />
          </Row>
        </>
      }
    >
      <WorkStepper
        current={step}
        isDone={() => false}
        onSelect={(chosen) => (chosen === STEP.signature ? finish() : setStep(chosen))}
      />
      <View>
        <Text kind="strong">{deviceOf(order)}</Text>
        {order.description ? (
          <Text kind="small" muted numberOfLines={2}>
            {order.description}
          </Text>
        ) : null}
      </View>
      <LaborTimer order={order} />
      {step === STEP.work ? (
        <>
          <OrderRuns order={order} canRun />
          <ChecklistMarks form={form} order={order} showsGaps={hasTried} />
          <DiagnosisFields form={form} isRepair={order.type === "corrective"} />
        </>
      ) : (
        <PartsAndPhotos form={form} />
      )}
      {order.status === "in_progress" && (
        <Button
          label={t("Put on hold")}
          icon="pause"
          kind="plain"
          onPress={() => setHolding(true)}
        />
      )}
      <Text kind="small" muted>
        {t("Saved on this device as you type. It is sent when you finish or put it on hold.")}
      </Text>
      {isHolding && (
        <HoldSheet
          order={order}
          onHeld={() => go.afresh("WorkOrder", { id: order.id })}
          onClose={() => setHolding(false)}
        />
      )}
    </Screen>
  );
}

function DraftLoader({ order }) {
  const draft = useStoredDraft(workDraftName(order.id));
  if (draft === undefined) return <LoadingScreen title={order.number} />;
  return <Execution order={order} draft={draft} />;
}

export default function OrderWorkScreen({ id }) {
  const { user } = useWorkplace();
  return (
    <WithRecord entity="WorkOrder" id={id}>
      {(order) =>
        isWorkable(user, order) ? (
          <DraftLoader key={order.checklist.map(({ item }) => item).join("\n")} order={order} />
        ) : (
          <OrderDetail order={order} />
        )
      }
    </WithRecord>
  );
}

const styles = StyleSheet.create({ tall: { flexGrow: 1 } });
