import { ENTITIES } from "../entities/index.js";

/**
 * Unsaved writes laid over a reader, so that later reads see them. A reader has `get(entity, id)`
 * and `find(entity, field?, value?)`; a workspace is one too, so they stack.
 */
export function createWorkspace(reader) {
  const tables = {};
  const writes = [];

  /** `places` says where in `writes` an id stands. `indexes` are made by the first `find` on a field. */
  const tableOf = (entity) =>
    (tables[entity] ??= { loaded: new Map(), places: new Map(), indexes: {} });

  function addToIndex(index, value, place) {
    if (!index.has(value)) index.set(value, new Set());
    index.get(value).add(place);
  }

  function write(entity, id, data) {
    const { places, indexes } = tableOf(entity);
    const place = places.get(id) ?? writes.length;
    places.set(id, place);
    writes[place] = { entity, id, data };
    for (const field in indexes) addToIndex(indexes[field], data?.[field], place);
  }

  /** The places of the writes that have, or once had, this value. */
  function placesWith({ places, indexes }, field, value) {
    if (!indexes[field]) {
      indexes[field] = new Map();
      for (const place of places.values())
        addToIndex(indexes[field], writes[place].data?.[field], place);
    }
    return indexes[field].get(value) ?? [];
  }

  async function load(entity, id) {
    const record = (await reader.get(entity, id)) ?? null;
    tableOf(entity).loaded.set(id, record);
    return record;
  }

  function original(entity, id) {
    const record = tableOf(entity).loaded.get(id);
    return record === undefined ? load(entity, id) : Promise.resolve(record);
  }

  return {
    /** The record as the reader has it, whatever was written here since. */
    original,

    get(entity, id) {
      if (typeof id !== "string") return Promise.resolve(null);
      const place = tableOf(entity).places.get(id);
      return place === undefined ? original(entity, id) : Promise.resolve(writes[place].data);
    },

    /** The records whose indexed `field` is `value`; with no field, all of the entity's. */
    async find(entity, field, value) {
      if (field && !ENTITIES[entity].indexes.includes(field)) {
        throw new Error(`${entity} has no index on ${field}`);
      }
      const table = tableOf(entity);
      const found = [];
      for (const record of await reader.find(entity, field, value)) {
        table.loaded.set(record.id, record);
        if (!table.places.has(record.id)) found.push(record);
      }
      if (table.places.size === 0) return found;
      for (const place of field ? placesWith(table, field, value) : table.places.values()) {
        const { data } = writes[place];
        if (data && (!field || data[field] === value)) found.push(data);
      }
      return found;
    },

    /** Notes what the reader holds for these ids, from a read made in bulk. */
    preload(entity, ids, records) {
      const { loaded } = tableOf(entity);
      for (const id of ids) loaded.set(id, null);
      for (const record of records) loaded.set(record.id, record);
    },
    put: (entity, record) => write(entity, record.id, record),
    remove: (entity, id) => write(entity, id, null),
    absorb: (others) => others.forEach(({ entity, id, data }) => write(entity, id, data)),
    writes: () => [...writes],
  };
}
