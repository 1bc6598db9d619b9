import { requireSite } from "../access.js";

/** A record may be given only to sites that exist and where the actor works. */
export async function requireOwnSites(rule, siteIds, field) {
  for (const siteId of siteIds.filter(Boolean)) {
    requireSite(rule.actor, siteId);
    await rule.need("Site", siteId, field);
  }
}
