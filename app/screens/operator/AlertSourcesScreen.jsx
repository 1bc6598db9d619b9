import { useContext, useEffect, useEffectEvent } from "react";
import CoverageNotice from "../../components/alerts/CoverageNotice";
import Button from "../../components/common/Button";
import Card from "../../components/common/Card";
import Loading from "../../components/common/Loading";
import Screen from "../../components/common/Screen";
import DownloadCard from "../../components/operator/DownloadCard";
import LoadFailure from "../../components/operator/LoadFailure";
import UploadCard from "../../components/operator/UploadCard";
import { PaneContext } from "../../contexts/RouterContext.js";
import useAnswer from "../../hooks/useAnswer.js";
import useGo from "../../hooks/useGo.js";
import useWording from "../../hooks/useWording.js";
import { fetchSources } from "../../utils/operatorService.js";

const BUSY_POLL_MS = 500;
const IDLE_POLL_MS = 3000;

export default function AlertSourcesScreen() {
  const { t } = useWording();
  const go = useGo();
  const { isFocused } = useContext(PaneContext);
  const { data, error, isLoading, retry } = useAnswer(fetchSources, { isFocused });
  const delay = data?.upload?.state === "running" ? BUSY_POLL_MS : IDLE_POLL_MS;
  const poll = useEffectEvent(retry);

  useEffect(() => {
    if (isLoading || !isFocused) return undefined;
    const timer = setTimeout(() => poll(), delay);
    return () => clearTimeout(timer);
  }, [isLoading, isFocused, delay]);

  return (
    <Screen>
      {error && <LoadFailure error={error} retry={retry} />}
      {!data && !error && <Loading />}
      {data && (
        <>
          <Card title={t("Sources")}>
            <CoverageNotice coverage={data.coverage} />
            <Button
              label={t("Paste an alert")}
              icon="clipboard-outline"
              onPress={() => go("AlertPaste")}
            />
          </Card>
          <UploadCard upload={data.upload} onSent={retry} />
          <DownloadCard download={data.download} onSwitched={retry} />
        </>
      )}
    </Screen>
  );
}
