const timeOf = (value) =>
  typeof value === "string" ? Date.parse(value) : typeof value === "number" ? value : NaN;

/**
 * Dates a batch's changes by the server's clock. `sentAt` shows how wrong the phone's clock is. A
 * change is never dated after now, before the phone's previous one, or before the pull it followed.
 */
export async function changeClock({ trx, now }, { userId, deviceId, sentAt }) {
  const nowTime = Date.parse(now);
  const skew = nowTime - timeOf(sentAt) || 0;
  const device =
    deviceId &&
    (await trx
      .selectFrom("devices")
      .select("last_change_at")
      .where("user_id", "=", userId)
      .where("id", "=", deviceId)
      .executeTakeFirst());
  let previous = device?.last_change_at ?? 0;

  return {
    skew,

    date({ createdAt, pulledAt }) {
      const corrected = timeOf(createdAt) + skew || nowTime;
      previous = Math.min(nowTime, Math.max(corrected, previous, timeOf(pulledAt) || 0));
      return new Date(previous).toISOString();
    },

    async save() {
      if (!deviceId) return;
      const row = { user_id: userId, id: deviceId, last_change_at: Math.round(previous) };
      await trx
        .insertInto("devices")
        .values(row)
        .onConflict((conflict) => conflict.columns(["user_id", "id"]).doUpdateSet(row))
        .execute();
    },
  };
}
