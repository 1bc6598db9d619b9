import Row from "../../components/common/Row";
import Screen from "../../components/common/Screen";
import Text from "../../components/common/Text";
import CountCard from "../../components/home/CountCard";
import { useWorkplace } from "../../contexts/WorkplaceContext.js";
import useRouteSlots from "../../hooks/useRouteSlots.js";
import useWording from "../../hooks/useWording.js";

export default function HomeScreen() {
  const { t } = useWording();
  const { user } = useWorkplace();
  const counts = useRouteSlots("homeCount");
  return (
    <Screen>
      <Text kind="figure">{t("Hello, {{name}}", { name: user.name.split(" ")[0] })}</Text>
      <Row fill={135} gap={12} align="stretch">
        {counts.map((count) => (
          <CountCard key={count.label} {...count} />
        ))}
      </Row>
    </Screen>
  );
}
