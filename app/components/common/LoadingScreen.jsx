import { useEffect, useState } from "react";
import Loading from "./Loading";
import Screen from "./Screen";

const NOTICEABLE_MS = 150;

/** Stands in for a screen that waits for its data. It shows only once the wait can be noticed. */
export default function LoadingScreen({ title }) {
  const [isLate, setLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setLate, NOTICEABLE_MS, true);
    return () => clearTimeout(timer);
  }, []);
  if (!isLate) return null;
  return (
    <Screen title={title}>
      <Loading />
    </Screen>
  );
}
