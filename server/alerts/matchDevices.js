export async function matchChangedDevices() {}
