import Button from "../../components/common/Button";
import Card from "../../components/common/Card";
import Notice from "../../components/common/Notice";
import Screen from "../../components/common/Screen";
import Text from "../../components/common/Text";
import { useWorkplace } from "../../contexts/WorkplaceContext.js";
import useObserved from "../../hooks/useObserved.js";
import useSyncSummary from "../../hooks/useSyncSummary.js";
import useWording from "../../hooks/useWording.js";

export default function SyncStatusScreen() {
  const { t } = useWording();
  const { engine } = useWorkplace();
  const { pending } = useObserved(engine.status);
  const { label, icon, tone } = useSyncSummary();
  return (
    <Screen>
      <Notice tone={tone} icon={icon} title={label} />
      <Card>
        <Text kind="strong">
          {pending === 1
            ? t("1 pending change")
            : t("{{total}} pending changes", { total: pending })}
        </Text>
        <Button label={t("Sync now")} icon="sync" kind="outline" onPress={engine.syncNow} />
      </Card>
    </Screen>
  );
}
