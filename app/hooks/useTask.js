import { useRef, useState } from "react";
import { useFeedback } from "../contexts/FeedbackContext.js";

/** Wraps a handler so that a second tap is ignored while it runs, and its failure is shown. */
export default function useTask(handler) {
  const feedback = useFeedback();
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);

  async function run(...values) {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      const result = handler(...values);
      if (result?.then) setBusy(true);
      await result;
    } catch (error) {
      feedback.fail(error);
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }
  return [run, isBusy];
}
