import { useEffect, useEffectEvent, useRef } from "react";
import Ink from "signature_pad";
import { bytesOfDataUri, isSignature, PEN } from "../../utils/files/ink.js";

const SHARPNESS = 2;

export default function InkSurface({ label, onChange }) {
  const surface = useRef(null);
  const report = useEffectEvent(onChange);

  useEffect(() => {
    const canvas = surface.current;
    const ink = new Ink(canvas, PEN);
    const resizing = new ResizeObserver(() => {
      if (canvas.offsetWidth === 0) return;
      canvas.width = canvas.offsetWidth * SHARPNESS;
      canvas.height = canvas.offsetHeight * SHARPNESS;
      canvas.getContext("2d").scale(SHARPNESS, SHARPNESS);
      ink.fromData(ink.toData());
    });
    resizing.observe(canvas);
    ink.addEventListener("endStroke", () =>
      report(isSignature(ink.toData()) ? bytesOfDataUri(ink.toDataURL()) : null),
    );
    return () => {
      resizing.disconnect();
      ink.off();
    };
  }, []);

  return (
    <canvas
      ref={surface}
      role="img"
      aria-label={label}
      style={{ position: "absolute", width: "100%", height: "100%", cursor: "crosshair" }}
    />
  );
}
