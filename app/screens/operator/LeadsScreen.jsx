import { useState } from "react";
import Button from "../../components/common/Button";
import Card from "../../components/common/Card";
import EmptyState from "../../components/common/EmptyState";
import Facts from "../../components/common/Facts";
import Loading from "../../components/common/Loading";
import Pill from "../../components/common/Pill";
import Screen from "../../components/common/Screen";
import Text from "../../components/common/Text";
import LoadFailure from "../../components/operator/LoadFailure";
import useAnswer from "../../hooks/useAnswer.js";
import useWording from "../../hooks/useWording.js";
import { fetchLeads } from "../../utils/operatorService.js";

function LeadCard({ lead }) {
  const { t, format } = useWording();
  const kind = <Pill tone="info" label={lead.kind === "quote" ? t("Quote") : t("Demo")} />;
  return (
    <Card title={lead.name} accessory={kind}>
      <Text selectable>{lead.email}</Text>
      <Facts
        items={[
          [t("Organization"), lead.organization],
          [t("Phone"), lead.phone],
          [t("Equipment"), lead.equipmentCount],
          [t("Received"), format.dateTime(lead.receivedAt)],
        ]}
      />
      {lead.message ? <Text selectable>{lead.message}</Text> : null}
    </Card>
  );
}

/** One page, and under it the next once that is asked for. */
function LeadPage({ after }) {
  const { t } = useWording();
  const { data, error, retry } = useAnswer(fetchLeads, { after });
  const [showsNext, setShowsNext] = useState(false);
  if (error) return <LoadFailure error={error} retry={retry} />;
  if (!data) return <Loading />;
  if (data.total === 0)
    return (
      <EmptyState
        icon="mail-outline"
        title={t("No requests yet")}
        message={t("Visitors ask for a quote or a demo from the Welcome screen.")}
      />
    );
  return (
    <>
      {data.leads.map((lead) => (
        <LeadCard key={lead.id} lead={lead} />
      ))}
      {data.next && showsNext && <LeadPage after={data.next} />}
      {data.next && !showsNext && (
        <Button label={t("Show more")} kind="plain" onPress={() => setShowsNext(true)} />
      )}
    </>
  );
}

export default function LeadsScreen() {
  return (
    <Screen>
      <LeadPage />
    </Screen>
  );
}
