import { useMemo, useState } from "react";
import { ADMINS, hasRole, worksAt } from "../../core/access.js";
import { deviceCreations, deviceUpdates, siteChanges } from "../../core/inventory/actions.js";
import { decideRows } from "../../core/inventory/decide.js";
import { readSource } from "../../core/inventory/registry.js";
import { settleValues } from "../../core/inventory/settle.js";
import { useWorkplace } from "../contexts/WorkplaceContext.js";

const NOTHING_READ = { known: [], fresh: [], tagKeys: [], sites: [], devices: [] };

/** An import in progress. Each stage is worked out again only when what it rests on changes. */
export default function useInventoryImport() {
  const { store, user } = useWorkplace();
  const [source, setSource] = useState(NOTHING_READ);
  const [answers, setAnswers] = useState({});
  const [decisions, setDecisions] = useState({});
  const [replaces, setReplaces] = useState(false);

  const values = useMemo(() => settleValues(source.fresh, source, answers), [source, answers]);
  const rows = useMemo(
    () => decideRows(values.rows, source.tagKeys, decisions),
    [values, source, decisions],
  );
  const additions = useMemo(() => {
    const editable = source.known.filter(({ device }) => worksAt(user, device.siteId));
    return deviceUpdates(editable, { replaces });
  }, [source, replaces, user]);

  return {
    ...rows,
    ...additions,
    questions: values.questions,
    sites: source.sites,
    knownTotal: source.known.length,
    skippedTotal: source.fresh.length - rows.ready.length - rows.undecided.length,
    replaces,
    setReplaces,
    answer: (given) => setAnswers((earlier) => ({ ...earlier, ...given })),

    /** Changes the decisions about some rows: `change` gets a row's decision so far and returns the next. */
    decide: (chosen, change) =>
      setDecisions((earlier) => ({
        ...earlier,
        ...Object.fromEntries(chosen.map(({ id }) => [id, change(earlier[id] ?? {})])),
      })),

    read: (sheet) => readSource(store, sheet).then(setSource),

    save: () =>
      store.submitAll([
        ...(hasRole(user, ADMINS) ? siteChanges(rows.ready, source.sites, values.newSites) : []),
        ...deviceCreations(rows.ready),
        ...additions.updates,
      ]),
  };
}
