import { useState } from "react";
import useWording from "../../hooks/useWording.js";
import { pickUploads } from "../../utils/device/pickUploads.js";
import { uploadSources } from "../../utils/operatorService.js";
import Button from "../common/Button";
import Card from "../common/Card";
import Text from "../common/Text";
import Progress from "../office/Progress";
import ImportOutcome from "./ImportOutcome";

const percentOf = (share) => Math.min(99, Math.floor(100 * (share || 0)));

function LastUpload({ state, files, startedAt, progress = {}, summary, failure }) {
  const { t, format } = useWording();
  const names = files.length > 1 ? t("{{total}} files", { total: files.length }) : files[0];
  return (
    <>
      <Text kind="label">{`${names} · ${format.dateTime(startedAt)}`}</Text>
      {state === "running" ? (
        <>
          <Progress percent={percentOf(progress.bytes / progress.totalBytes)} />
          <Text kind="small" muted>
            {t("Records read: {{total}}. You can leave this screen.", {
              total: progress.records ?? 0,
            })}
          </Text>
        </>
      ) : (
        <ImportOutcome summary={summary} failure={failure} />
      )}
    </>
  );
}

export default function UploadCard({ upload, onSent }) {
  const { t } = useWording();
  const [sent, setSent] = useState(null);

  async function send() {
    const assets = await pickUploads();
    if (assets.length === 0) return;
    setSent(0);
    await uploadSources(assets, setSent)
      .then(onSent)
      .finally(() => setSent(null));
  }

  return (
    <Card title={t("Import files")}>
      <Text kind="small" muted>
        {t(
          "The alert archive (JSON), the enforcement measures or the product register (CSV). Choose several at once. Importing twice changes nothing.",
        )}
      </Text>
      <Button
        label={t("Choose files")}
        icon="cloud-upload-outline"
        kind="outline"
        disabled={upload?.state === "running"}
        onPress={send}
      />
      {sent === null ? (
        upload && <LastUpload {...upload} />
      ) : (
        <>
          <Text kind="label">{t("Sending")}</Text>
          <Progress percent={percentOf(sent)} />
        </>
      )}
    </Card>
  );
}
