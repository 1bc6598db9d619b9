import { fold } from "../../core/text.js";
import { fromWhere, jsonField } from "../utils/store/query.js";
import useLive from "./useLive.js";

const PLACES = `select ${jsonField("siteId")} as siteId, ${jsonField("sector")} as sector
  ${fromWhere("Equipment").sql} group by 2, 1`;

/**
 * Returns `sectorsAt(siteId, listed)`: the sectors that devices are in, at that site or at all, with
 * the `listed` ones, as `{value, label}` choices.
 */
export default function useSectors() {
  const { data: places = [] } = useLive(["Equipment"], (store) => store.db.all(PLACES));
  return (siteId, listed = []) => {
    const inUse = places.filter((place) => !siteId || place.siteId === siteId);
    return [...new Set([...listed, ...inUse.map(({ sector }) => sector)])]
      .filter(Boolean)
      .sort((a, b) => (fold(a) < fold(b) ? -1 : 1))
      .map((sector) => ({ value: sector, label: sector }));
  };
}
