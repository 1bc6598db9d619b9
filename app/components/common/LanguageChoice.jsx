import useWording from "../../hooks/useWording.js";
import { chooseLanguage, LANGUAGES } from "../../utils/language.js";
import Chips from "./Chips";

export default function LanguageChoice() {
  return <Chips options={LANGUAGES} value={useWording().language} onChange={chooseLanguage} />;
}
