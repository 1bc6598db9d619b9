export async function openAlertCatalog() {
  return {};
}
