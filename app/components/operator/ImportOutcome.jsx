import useWording from "../../hooks/useWording.js";
import { describeError } from "../../utils/language.js";
import FirstFew from "../common/FirstFew";
import Notice from "../common/Notice";
import Text from "../common/Text";

/** How an import ended: its `summary`, with the records that could not be read, or its `failure`. */
export default function ImportOutcome({ summary, failure }) {
  const { t } = useWording();
  if (failure)
    return (
      <Notice
        tone="danger"
        title={t("Nothing was imported. The earlier data stays.")}
        message={[failure.file, describeError(failure)].filter(Boolean).join(": ")}
      />
    );
  return (
    <Notice
      tone={summary.unreadable > 0 ? "warning" : "success"}
      title={t("Added: {{added}} · Revised: {{revised}} · Unreadable: {{unreadable}}", {
        replace: summary,
      })}
      message={t("Unchanged: {{unchanged}} · Skipped: {{skipped}}", { replace: summary })}
    >
      <FirstFew items={summary.problems}>
        {(problem, index) => (
          <Text key={index} kind="small" tone="warning">
            {`${problem.file} (${problem.where}): ${describeError(problem)}`}
          </Text>
        )}
      </FirstFew>
    </Notice>
  );
}
