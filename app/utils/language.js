// The English text is the key. `locales/pt` holds its Brazilian Portuguese, one file to an area.
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import pt from "../locales/pt/index.js";
import preferences from "./device/preferences";

export const LANGUAGES = [
  { value: "en", label: "English" },
  { value: "pt", label: "Português" },
];

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: getLocales()[0]?.languageCode === "pt" ? "pt" : "en",
  resources: { pt: { translation: pt } },
  fallbackLng: false,
  keySeparator: false,
  nsSeparator: false,
  initAsync: false,
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});

export async function loadLanguage() {
  await i18n.changeLanguage((await preferences.read("language")) ?? i18n.language);
}

export async function chooseLanguage(language) {
  await i18n.changeLanguage(language);
  await preferences.write("language", language);
}

const DISK_FULL = /disk is full|SQLITE_FULL|QuotaExceeded|no space left|disk I\/O error/i;

/** An Error, a Rejection, a server's rejection or a form's message, in the user's language. */
export function describeError(error) {
  if (typeof error === "string") return i18n.t(error);
  if (DISK_FULL.test(`${error.name} ${error.message}`))
    return i18n.t(
      "This device is out of storage, so nothing was saved. Free some space and try again.",
    );
  const { text, params } = error.phrase ?? (error.text ? error : { text: error.message });
  return i18n.t(text, { replace: params ?? {} });
}
