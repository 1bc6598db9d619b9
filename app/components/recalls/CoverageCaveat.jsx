import useAlertCoverage from "../../hooks/useAlertCoverage.js";
import useWording from "../../hooks/useWording.js";
import Text from "../common/Text";

/** Stands under Home's count, so that a zero does not reassure. */
export default function CoverageCaveat() {
  const { t } = useWording();
  const coverage = useAlertCoverage();
  return coverage?.caveats.map(({ code, text, params }) => (
    <Text key={code} kind="caption" tone={coverage.hasData ? "warning" : "danger"}>
      {t(text, params)}
    </Text>
  ));
}
