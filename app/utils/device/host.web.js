export const DEFAULT_SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL ?? window.location.origin;
export const CAN_CHOOSE_SERVER = false;

export const launchPath = () => window.location.pathname;
