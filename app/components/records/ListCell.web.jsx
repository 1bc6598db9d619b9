import { useEffect, useEffectEvent } from "react";

const indexOf = (cell) => Number(cell.dataset.index);

/** FlashList reuses cells out of order, and Tab follows the page's order. The cell with the focus stays put. */
function sortForTab({ key, currentTarget: cell }) {
  if (key !== "Tab") return;
  const cells = [...cell.parentElement.children].sort((a, b) => indexOf(a) - indexOf(b));
  const at = cells.indexOf(cell);
  cell.before(...cells.slice(0, at));
  cell.after(...cells.slice(at + 1));
}

/** FlashList asks only for a row's size. A View would also work out its place, at a millisecond a row. */
export default function ListCell({ ref, index, style, onLayout, children }) {
  const report = useEffectEvent(([{ contentRect }]) =>
    onLayout({ nativeEvent: { layout: contentRect } }),
  );
  useEffect(() => {
    const observer = new ResizeObserver((entries) => report(entries));
    observer.observe(ref.current);
    return () => observer.disconnect();
  }, [ref]);
  return (
    <div ref={ref} data-index={index} style={style} onKeyDownCapture={sortForTab}>
      {children}
    </div>
  );
}
