import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import { badRequest } from "../errors.js";

// Fixed, because every alert search pays for them. Pages get the full set.
const API_HEADERS = {
  "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
  "strict-transport-security": "max-age=31536000",
  "x-content-type-options": "nosniff",
};

export async function protectApi(app) {
  // Requests carry a bearer token and no cookie, so another origin gains nothing by calling.
  await app.register(cors, {
    origin: "*",
    methods: "GET,HEAD,POST,PUT,PATCH,DELETE",
    strictPreflight: false,
  });
  app.addHook("onRequest", (request, reply, done) => {
    reply.headers(API_HEADERS);
    // PostgreSQL fails on a NUL in any parameter.
    done(request.url.includes("%00") ? badRequest("The address holds a NUL character") : undefined);
  });
}

export const protectPages = (app) =>
  app.register(helmet, {
    strictTransportSecurity: { includeSubDomains: false },
    contentSecurityPolicy: {
      directives: {
        "script-src": ["'self'", "'wasm-unsafe-eval'"],
        "worker-src": ["'self'", "blob:"],
        "img-src": ["'self'", "data:", "blob:"],
        "connect-src": ["'self'", "data:", "blob:"],
        "font-src": ["'self'", "data:"],
        "style-src": ["'self'", "'unsafe-inline'"],
        "frame-src": ["'self'", "blob:"],
        "upgrade-insecure-requests": null,
      },
    },
  });
