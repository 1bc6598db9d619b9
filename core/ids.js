import { v5 } from "uuid";

const NAMESPACE = "7c1d0f0e-5b0a-4c53-9a55-3f6a1f0c9e21";

export const ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

/** The same parts give the same id on every phone and on the server. */
export const deriveId = (...parts) => v5(JSON.stringify(parts), NAMESPACE);

/** A number that people can read out, known offline because it comes from the id. */
export const readableNumber = (prefix, id) => `${prefix}-${id.slice(0, 8).toUpperCase()}`;
