import { fold } from "../../core/text.js";
import { fromWhere, jsonField } from "../utils/store/query.js";
import useLive from "./useLive.js";

const [SECTOR, SITE] = ["sector", "siteId"].map(jsonField);
const least = (field, test) => `(select min(${field}) ${fromWhere("Equipment").sql} and ${test})`;

// Hops through the index of sector and site from one value to the next, where `group by` would read all of it.
const PLACES = `with recursive
  sectors (sector) as (
    select '' union all
    select ${least(SECTOR, `${SECTOR} > sector`)} from sectors where sector is not null),
  places (sector, siteId) as (
    select sector, '' from sectors union all
    select sector, ${least(SITE, `${SECTOR} = sector and ${SITE} > siteId`)} from places where siteId is not null)
  select * from places where siteId > ''`;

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
