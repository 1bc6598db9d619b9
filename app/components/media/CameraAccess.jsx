import { Camera } from "expo-camera";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import Loading from "../common/Loading";
import CameraDenied from "./CameraDenied";

const isGranted = (asking) =>
  asking.then(
    ({ granted }) => granted,
    () => false,
  );

/** Asks for the camera, then draws `children`. Without it, says why and draws what to do `instead`. */
export default function CameraAccess({ instead, children }) {
  const [isAllowed, setAllowed] = useState(undefined);
  const ask = () => isGranted(Camera.requestCameraPermissionsAsync()).then(setAllowed);

  useEffect(() => {
    isGranted(Camera.requestCameraPermissionsAsync()).then(setAllowed);
    // The user may come back from the system's settings having allowed it.
    const returning = AppState.addEventListener("change", async (state) => {
      if (state === "active" && (await isGranted(Camera.getCameraPermissionsAsync())))
        setAllowed(true);
    });
    return () => returning.remove();
  }, []);

  if (isAllowed === undefined) return <Loading />;
  return isAllowed ? children : <CameraDenied onRetry={ask}>{instead}</CameraDenied>;
}
