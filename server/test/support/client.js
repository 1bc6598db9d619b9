import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

/** One HTTP call; a form or bytes are sent as they are. Returns `{status, headers, body}`, with the body parsed when it is JSON. */
export async function call(baseUrl, method, route, { body, token, headers } = {}) {
  const isJson = body !== undefined && ![FormData, Uint8Array].some((kind) => body instanceof kind);
  const response = await fetch(baseUrl + route, {
    method,
    headers: {
      ...(isJson && { "content-type": "application/json" }),
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const parses = response.headers.get("content-type")?.includes("json");
  return {
    status: response.status,
    headers: response.headers,
    body: parses ? JSON.parse(bytes) : bytes,
  };
}

export function formWith(bytes, { field = "file", name = "file", type } = {}) {
  const form = new FormData();
  form.append(field, new Blob([bytes], { type }), name);
  return form;
}

/** A signed-in user of the HTTP API. `server` needs only `url`, and `clock` if the test moves it. */
export function apiClient(server, firstSession) {
  const now = () => new Date((server.clock ?? Date.now)()).toISOString();

  const client = {
    session: firstSession,
    user: firstSession.user,
    id: firstSession.user.id,

    async request(method, route, body) {
      const send = () =>
        call(server.url, method, route, { body, token: client.session.accessToken });
      const reply = await send();
      if (reply.status !== 401) return reply;
      const renewed = await call(server.url, "POST", "/auth/refresh", {
        body: { refreshToken: client.session.refreshToken },
      });
      if (renewed.status !== 200) return reply;
      client.session = renewed.body;
      return send();
    },

    /** Sends changes, filling in their ids and times, and returns the results. */
    async push(changes, batch = {}) {
      const filled = changes.map((change) => ({ id: randomUUID(), createdAt: now(), ...change }));
      const reply = await client.request("POST", "/changes", { changes: filled, ...batch });
      assert.equal(reply.status, 200, JSON.stringify(reply.body));
      return reply.body.results;
    },

    /** Sends one change and returns its result, accepted or not. */
    attempt: async (entity, op, entityId, payload, extra) =>
      (await client.push([{ entity, op, entityId, payload, ...extra }]))[0],

    /** Sends one change that must be accepted, and returns the record's id. */
    async apply(entity, op, entityId, payload, extra) {
      const result = await client.attempt(entity, op, entityId, payload, extra);
      assert.equal(result.status, "accepted", `${op} ${entity}: ${result.message}`);
      return entityId;
    },
    create: (entity, payload, extra) =>
      client.apply(entity, "create", randomUUID(), payload, extra),
    update: (entity, id, payload, extra) => client.apply(entity, "update", id, payload, extra),

    /** Every page after `since`, joined. */
    async pull(since = 0) {
      const { status, body: page } = await client.request("GET", `/sync?since=${since}`);
      assert.equal(status, 200, JSON.stringify(page));
      if (!page.hasMore) return page;
      const rest = await client.pull(page.cursor);
      return { ...rest, records: [...page.records, ...rest.records] };
    },
    all: async (entity) =>
      (await client.pull()).records
        .filter((record) => record.entity === entity && record.data)
        .map(({ data }) => data),
    get: async (entity, id) => (await client.all(entity)).find((record) => record.id === id),

    async upload(bytes) {
      const reply = await client.request("POST", "/media", formWith(bytes));
      assert.equal(reply.status, 200, JSON.stringify(reply.body));
      return reply.body.url;
    },
  };
  return client;
}
