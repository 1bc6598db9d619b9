import { useState } from "react";
import { readPastedAlert } from "../../../core/alerts/pasted.js";
import Button from "../../components/common/Button";
import Card from "../../components/common/Card";
import Input from "../../components/common/Input";
import Loading from "../../components/common/Loading";
import Screen from "../../components/common/Screen";
import Stepper from "../../components/common/Stepper";
import Text from "../../components/common/Text";
import PastedAlertForm from "../../components/operator/PastedAlertForm";
import { useFeedback } from "../../contexts/FeedbackContext.js";
import { useWorkplace } from "../../contexts/WorkplaceContext.js";
import { useStoredDraft } from "../../hooks/useDraft.js";
import useGo from "../../hooks/useGo.js";
import useWording from "../../hooks/useWording.js";
import { hasAlert, saveAlert } from "../../utils/operatorService.js";

const DRAFT = "pasted alert";

function Paste({ draft }) {
  const { t } = useWording();
  const go = useGo();
  const feedback = useFeedback();
  const { store } = useWorkplace();
  const [work, setWork] = useState(draft ?? { text: "", fields: null });

  function keep(changed) {
    setWork({ ...work, ...changed });
    store.drafts.write(DRAFT, { ...work, ...changed }).catch(feedback.fail);
  }

  async function save(fields) {
    const question = {
      title: t("Replace alert {{number}}?", { number: fields.number }),
      message: t(
        "It is already loaded. If its text differs, hospitals are asked to review it again.",
      ),
      action: t("Replace"),
    };
    if ((await hasAlert(fields.number)) && !(await feedback.confirm(question))) return;
    const { id } = await saveAlert(fields);
    await store.drafts.remove(DRAFT);
    feedback.notify(t("Alert saved"));
    go.replace("Alert", { id });
  }

  return (
    <>
      <Stepper steps={[t("Paste"), t("Confirm")]} current={work.fields ? 1 : 0} />
      {work.fields ? (
        <>
          <PastedAlertForm initial={work.fields} text={work.text} draft={DRAFT} onSubmit={save} />
          <Button
            label={t("Start again from the text")}
            kind="plain"
            onPress={() => keep({ fields: null })}
          />
        </>
      ) : (
        <Card>
          <Text muted>
            {t("Open the alert on ANVISA's portal, copy the whole page and paste it here.")}
          </Text>
          <Text kind="label">{t("Alert text")}</Text>
          <Input
            label={t("Alert text")}
            multiline
            value={work.text}
            onChange={(text) => keep({ text })}
            style={{ height: 260 }}
          />
          <Button
            label={t("Read the fields")}
            disabled={!work.text.trim()}
            onPress={() => keep({ fields: readPastedAlert(work.text) })}
          />
        </Card>
      )}
    </>
  );
}

export default function AlertPasteScreen() {
  const draft = useStoredDraft(DRAFT);
  return <Screen>{draft === undefined ? <Loading /> : <Paste draft={draft} />}</Screen>;
}
