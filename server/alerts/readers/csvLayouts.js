import {
  dossierEntry,
  ENFORCEMENT_COLUMNS,
  checkUnspoiled,
  isAboutDevices,
  readMeasure,
} from "../../../core/alerts/enforcement.js";
import { unique } from "../../../core/alerts/plainText.js";
import {
  mendRegisterRow,
  readRegisterRow,
  REGISTER_COLUMNS,
} from "../../../core/alerts/register.js";
import { attempt } from "./attempt.js";
import { openCsv } from "./csvRows.js";

// Both readers keep copies of text, because a slice would hold its whole piece of the file in memory.

async function* readEnforcement(rows) {
  const layout = "enforcement";
  const dossiers = new Map();
  for await (const item of rows) {
    const { where, row } = item;
    if (row) checkUnspoiled(row, where);
    const measure = row
      ? attempt(where, () => isAboutDevices(row) && structuredClone(readMeasure(row)))
      : item;
    if (!measure) yield { layout };
    else if (measure.fault) yield measure;
    else if (dossiers.has(measure.dossier)) dossiers.get(measure.dossier).push(measure);
    else dossiers.set(measure.dossier, [measure]);
  }
  for (const measures of dossiers.values()) yield { layout, entry: dossierEntry(measures) };
}

async function* readRegister(rows) {
  const makersSoFar = new Map();
  for await (const item of rows) {
    const product = item.fault ? item : attempt(item.where, () => readRegisterRow(item.row));
    if (product.fault) {
      yield product;
      continue;
    }
    const earlier = JSON.parse(makersSoFar.get(product.registration) ?? "[]");
    const makers = unique([...earlier, ...product.makers])
      .sort()
      .slice(0, 100);
    makersSoFar.set(product.registration, JSON.stringify(makers));
    yield { layout: "register", product: { ...product, makers } };
  }
}

const LAYOUTS = [
  { needs: ENFORCEMENT_COLUMNS, isQuoted: true, read: readEnforcement },
  { needs: REGISTER_COLUMNS, mend: mendRegisterRow, read: readRegister },
];

export async function* readCsvLayouts(pieces) {
  const { layout, rows } = await openCsv(pieces, LAYOUTS);
  yield* layout.read(rows);
}
