import { FlashList } from "@shopify/flash-list";
import { useContext, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ENTITIES } from "../../../core/entities/index.js";
import { PaneContext } from "../../contexts/RouterContext.js";
import { useWorkplace } from "../../contexts/WorkplaceContext.js";
import useLive from "../../hooks/useLive.js";
import useObserved from "../../hooks/useObserved.js";
import useWording from "../../hooks/useWording.js";
import { describeError } from "../../utils/language.js";
import EmptyState from "../common/EmptyState";
import Loading from "../common/Loading";
import Notice from "../common/Notice";
import Row from "../common/Row";
import SearchBox from "../common/SearchBox";
import Select from "../common/Select";
import Tabs from "../common/Tabs";

const PAGE = 30;

/** Each list's search and filters outlive it, so that they are still there beside a detail or after one. */
function useChoices(name, askedView) {
  const { listChoices } = useWorkplace();
  // Each arrival that asks for a view has its own params object, and starts the list afresh.
  const arrival = useContext(PaneContext).params;
  const forView = (kept) =>
    kept && (!askedView || kept.arrival === arrival)
      ? kept
      : { arrival, view: askedView, search: "", filters: {} };
  const [stored, setChoices] = useState(() => listChoices.get(name));
  const choices = forView(stored);
  useEffect(() => void (name && listChoices.set(name, choices)));
  return [choices, (changed) => setChoices({ ...choices, limit: PAGE, ...changed })];
}

function NoRows({ result, isNarrowed, empty }) {
  const { t } = useWording();
  const { isComplete } = useObserved(useWorkplace().engine.status);
  if (result.error)
    return (
      <Notice
        tone="danger"
        title={t("This list could not be read")}
        message={describeError(result.error)}
      />
    );
  if (!result.data) return <Loading />;
  if (!isComplete)
    return (
      <EmptyState
        icon="cloud-download-outline"
        title={t("Still downloading")}
        message={t("This device has not finished its first sync. Stay connected.")}
      />
    );
  return isNarrowed ? (
    <EmptyState
      icon="search"
      title={t("Nothing matches")}
      message={t("Change the search or the filters.")}
    />
  ) : (
    empty
  );
}

/**
 * The one list: search, drop-down filters, tabs and endless scrolling over the local store.
 *
 * - `views`: tabs, `{value, label, where, orderBy}`; `view` asks for one.
 * - `filters`: `{field, label, options}`, or a function of the chosen values that returns them.
 * - `read(store, query)` replaces the plain query, with `watch` naming other entities that it reads.
 * - `tools(query)` draws buttons beside the search box; `name` makes the list remember its choices.
 */
export default function RecordList({
  name,
  entity,
  where,
  orderBy,
  views,
  view,
  filters = [],
  read,
  watch = [],
  tools,
  header,
  empty,
  renderRow,
}) {
  const { t } = useWording();
  const [choices, choose] = useChoices(name, view);
  const { search, limit = PAGE } = choices;
  const shown = views?.find(({ value }) => value === choices.view) ?? views?.[0];
  const dropDowns = typeof filters === "function" ? filters(choices.filters) : filters;
  const picked = dropDowns
    .map(({ field, options }) => [
      field,
      options.find(({ value }) => value === choices.filters[field])?.value,
    ])
    .filter(([, value]) => value !== undefined);
  const query = {
    where: { ...where, ...shown?.where, ...Object.fromEntries(picked) },
    orderBy: shown?.orderBy ?? orderBy,
    search,
    view: shown?.value,
  };
  const result = useLive(
    [entity, ...watch],
    (store) => (read ?? ((_, page) => store.list(entity, page)))(store, { ...query, limit }),
    [query, limit],
  );
  const rows = result.data ?? [];

  return (
    <>
      <View style={styles.controls}>
        {header}
        <View style={styles.searchLine}>
          {ENTITIES[entity].searchText && (
            <View style={styles.search}>
              <SearchBox
                label={t("Search")}
                value={search}
                onChange={(text) => choose({ search: text })}
              />
            </View>
          )}
          {tools?.(query)}
        </View>
        {dropDowns.length > 0 && (
          <Row fill={96}>
            {dropDowns.map(({ field, label, options }) => (
              <Select
                key={field}
                label={label}
                placeholder={label}
                options={options}
                value={choices.filters[field]}
                onChange={(value) => choose({ filters: { ...choices.filters, [field]: value } })}
              />
            ))}
          </Row>
        )}
        {views && (
          <Tabs options={views} value={shown.value} onChange={(value) => choose({ view: value })} />
        )}
      </View>
      <FlashList
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
        onEndReached={() => rows.length >= limit && choose({ limit: limit * 2 })}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
        ListEmptyComponent={
          <NoRows result={result} isNarrowed={search !== "" || picked.length > 0} empty={empty} />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8, paddingHorizontal: 16, paddingTop: 12 },
  searchLine: { flexDirection: "row", justifyContent: "flex-end", gap: 8 },
  search: { flex: 1 },
  rows: { paddingHorizontal: 16, paddingVertical: 12 },
  row: { paddingBottom: 8 },
});
