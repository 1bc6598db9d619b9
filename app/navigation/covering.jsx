/** Props for a navigator. On a phone it needs none to hide the screens that another one covers. */
export const screenLayout = undefined;
export const presentation = "card";
