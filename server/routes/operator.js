import { entryFromFields, pastedAlertSchema } from "../../core/alerts/pasted.js";
import { validate } from "../../core/change/validate.js";
import { saveAlerts } from "../alerts/importAlerts.js";
import { notAllowed } from "../errors.js";
import { object, text } from "../http/schemas.js";
import { openDataStatus, switchOpenData } from "../operator/openData.js";
import { createUploads } from "../operator/uploads.js";

const LEADS_PER_PAGE = 25;

async function pageOfLeads(db, after) {
  const [time, id] = after?.split("_") ?? [];
  const rows = await db
    .selectFrom("leads")
    .selectAll()
    .$if(Boolean(id), (query) =>
      query.where((is) => is(is.refTuple("received_at", "id"), "<", is.tuple(time, id))),
    )
    .orderBy("received_at", "desc")
    .orderBy("id", "desc")
    .limit(LEADS_PER_PAGE + 1)
    .execute();
  const { total } = await db
    .selectFrom("leads")
    .select(db.fn.countAll().as("total"))
    .executeTakeFirst();
  const page = rows.slice(0, LEADS_PER_PAGE);
  return {
    leads: page.map((row) => ({ ...JSON.parse(row.data), receivedAt: row.received_at })),
    total,
    next: rows.length > page.length ? `${page.at(-1).received_at}_${page.at(-1).id}` : null,
  };
}

export default async function operatorRoutes(app, { services }) {
  const uploads = createUploads(services, app.log);
  app.addHook("preClose", () => uploads.stop());
  app.addHook("onRequest", async ({ caller }, reply) => {
    if (!caller.isOperator) throw notAllowed();
    reply.header("cache-control", "no-store");
  });

  app.get(
    "/operator/sources",
    { schema: { summary: "The alert sources, the last upload and the daily download" } },
    async () => ({
      upload: await uploads.last(),
      download: await openDataStatus(services),
      coverage: services.alerts.coverage(),
    }),
  );

  app.post(
    "/operator/imports",
    {
      schema: { summary: "Upload alert files and import them", consumes: ["multipart/form-data"] },
    },
    async (request, reply) => {
      const upload = await uploads.start(request);
      return reply.code(202).send(upload);
    },
  );

  app.post(
    "/operator/alerts",
    { schema: { summary: "Save one alert from its fields", body: object({}) } },
    async ({ body }) => {
      const entry = entryFromFields(validate(pastedAlertSchema, body));
      return { id: entry.alert.id, ...(await saveAlerts(services, [entry])) };
    },
  );

  app.post(
    "/operator/download",
    {
      schema: {
        summary: "Switch the daily download on or off",
        body: object({ isOn: { type: "boolean" } }),
      },
    },
    async ({ body }) => {
      await switchOpenData(services, body.isOn);
      return openDataStatus(services);
    },
  );

  app.get(
    "/operator/leads",
    {
      schema: {
        summary: "Quote and demo requests, newest first",
        querystring: object({ after: { ...text(100), pattern: "^[\\w.:-]*$" } }, []),
      },
    },
    ({ query }) => pageOfLeads(services.db, query.after),
  );
}
