import cors from "@fastify/cors";
import helmet from "@fastify/helmet";

export async function protect(app) {
  await app.register(helmet, {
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
  // Requests carry a bearer token and no cookie, so another origin gains nothing by calling.
  await app.register(cors, { origin: "*" });
}
