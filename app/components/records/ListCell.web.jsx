import { useEffect, useEffectEvent } from "react";

/** FlashList asks only for a row's size. A View would also work out its place, at a millisecond a row. */
export default function ListCell({ ref, style, onLayout, children }) {
  const report = useEffectEvent(([{ contentRect }]) =>
    onLayout({ nativeEvent: { layout: contentRect } }),
  );
  useEffect(() => {
    const observer = new ResizeObserver((entries) => report(entries));
    observer.observe(ref.current);
    return () => observer.disconnect();
  }, [ref]);
  return (
    <div ref={ref} style={style}>
      {children}
    </div>
  );
}
