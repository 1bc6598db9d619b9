import { useEffect, useEffectEvent, useState } from "react";
import Loading from "../common/Loading";

export default function PdfViewer({ bytes, ...props }) {
  const [loaded, setLoaded] = useState(null);
  const fail = useEffectEvent((error) => props.onError(error.message));
  useEffect(() => void import("./PdfPages").then(setLoaded, (error) => fail(error)), []);
  return loaded ? <loaded.default data={bytes} {...props} /> : <Loading />;
}
