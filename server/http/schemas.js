// Shorthands for the JSON schemas that check requests and describe the API.
export const text = (maxLength = 500) => ({ type: "string", maxLength });

export const object = (properties, required = Object.keys(properties)) => ({
  type: "object",
  properties,
  required,
});
