import { Fragment } from "react";
import { SOURCE_LABELS } from "../../../core/alerts/coverage.js";
import useTask from "../../hooks/useTask.js";
import useWording from "../../hooks/useWording.js";
import { switchDownload } from "../../utils/operatorService.js";
import Card from "../common/Card";
import Checkbox from "../common/Checkbox";
import Text from "../common/Text";
import ImportOutcome from "./ImportOutcome";

export default function DownloadCard({ download, onSwitched }) {
  const { t, format } = useWording();
  const { isOn, isRunning, nextAt, address, files } = download;
  const [flip, isBusy] = useTask((wanted) => switchDownload(wanted).then(onSwitched));
  return (
    <Card title={t("Daily download")}>
      <Text kind="small" muted>
        {t(
          "Fetches the enforcement measures and the product register from {{address}}. Technovigilance alerts are not in them: paste or import those.",
          { address },
        )}
      </Text>
      <Checkbox
        label={t("Download the open data every day")}
        value={isOn}
        disabled={isBusy}
        onChange={flip}
      />
      {isOn && (
        <Text kind="small" tone="info">
          {isRunning
            ? t("Downloading now")
            : t("Next download: {{time}}", { time: format.dateTime(nextAt) })}
        </Text>
      )}
      {Object.entries(files).map(([source, { checkedAt, summary, failure }]) => (
        <Fragment key={source}>
          <Text kind="label">{`${t(SOURCE_LABELS[source])} · ${format.dateTime(checkedAt)}`}</Text>
          {summary || failure ? (
            <ImportOutcome summary={summary} failure={failure} />
          ) : (
            <Text kind="small" muted>
              {t("The file has not changed.")}
            </Text>
          )}
        </Fragment>
      ))}
    </Card>
  );
}
