const otherSites = (records, siteId) =>
  [...new Set(records.map((record) => record.siteId))].filter((id) => id !== siteId).sort();

/**
 * The device at a new place. Tickets and orders stay where they happened, and whoever sees one
 * keeps seeing the device.
 */
export async function relocated(rule, device, { siteId, sector }) {
  if (siteId === device.siteId) return { ...device, sector };
  const tickets = await rule.find("Ticket", "equipmentId", device.id);
  const orders = await rule.find("WorkOrder", "equipmentId", device.id);
  return {
    ...device,
    siteId,
    sector,
    leftSitesAt: { ...device.leftSitesAt, [device.siteId]: rule.at },
    ticketSiteIds: otherSites(tickets, siteId),
    orderSiteIds: otherSites(orders, siteId),
  };
}
