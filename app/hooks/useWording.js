import { useTranslation } from "react-i18next";
import { FORMATS } from "../utils/format.js";

/** `t` translates, `format` spells dates and numbers, and `optionsOf` turns a label table into choices. */
export default function useWording() {
  const { t, i18n } = useTranslation();
  const optionsOf = (labels) =>
    Object.entries(labels).map(([value, { label }]) => ({ value, label: t(label) }));
  return { t, optionsOf, format: FORMATS[i18n.language], language: i18n.language };
}
