import { ENTITIES } from "../entities/index.js";
import { ID_PATTERN } from "../ids.js";

const isId = (id) => typeof id === "string" && ID_PATTERN.test(id);

export const devicesNamedBy = (changes) =>
  changes.map(({ payload }) => payload?.equipmentId).filter(isId);

/** Reads in bulk what nearly every rule asks for: the record that it changes, and the device that it names. */
export async function preloadTargets(workspace, reader, changes) {
  for (const entity of Object.keys(ENTITIES)) {
    const ids = changes
      .filter((change) => change.entity === entity)
      .map(({ entityId }) => entityId)
      .filter(isId)
      .concat(entity === "Equipment" ? devicesNamedBy(changes) : []);
    if (ids.length > 0) workspace.preload(entity, ids, await reader.getMany(entity, ids));
  }
}
