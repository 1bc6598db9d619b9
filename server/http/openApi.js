import swagger from "@fastify/swagger";
import { VERSION } from "../version.js";
import { object } from "./schemas.js";

const NEEDS_NO_TOKEN = /^\/(public|auth|health|openapi\.json)\b/;

const RESPONSES = {
  200: { description: "Done", type: "object", additionalProperties: true },
  default: {
    description: "Refused or failed",
    ...object({ code: { type: "string" }, message: { type: "string" } }),
  },
};

/** Publishes a description of every route that is registered after this and has a `summary`. */
export async function describeRoutes(app) {
  await app.register(swagger, {
    openapi: {
      info: { title: "Medical Equipment Maintenance", version: VERSION },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    },
    transform: ({ url, schema = {} }) => ({
      url,
      schema: {
        ...schema,
        hide: !schema.summary,
        security: NEEDS_NO_TOKEN.test(url) ? [] : [{ bearer: [] }],
        response: { ...RESPONSES, ...schema.response },
      },
    }),
  });
  app.get("/openapi.json", { schema: { summary: "This description" } }, async () => app.swagger());
}
