import { useSyncExternalStore } from "react";

export default function useObserved({ subscribe, read }) {
  return useSyncExternalStore(subscribe, read);
}
