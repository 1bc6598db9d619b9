import { createContext, useContext } from "react";

export const FeedbackContext = createContext(null);

/** `notify(text)`, `fail(error)`, and `await confirm({title, message, action, danger})`. */
export const useFeedback = () => useContext(FeedbackContext);
