// A log line names a request by its route's pattern, never by its URL, headers or body: links and
// tokens travel in those. A database error loses the row values that it carries.
import { LogController } from "fastify";

const serializers = {
  req: (request) => ({
    method: request.method,
    route: request.routeOptions?.url,
    address: request.ip,
    userId: request.caller?.user.id,
  }),
  err: ({ name, code, message, stack }) => ({ type: name, code, message, stack }),
};

export const loggingOptions = (level) => ({
  logger: { level, serializers },
  logController: new LogController({ disableRequestLogging: true }),
  childLoggerFactory: (logger) => logger,
});

/** Logs this scope's requests. Reads that succeed, which are mostly polls, show only at `debug`. */
export function logRequests(scope) {
  scope.addHook("onResponse", (request, { statusCode: status, elapsedTime }, done) => {
    const level = request.method === "GET" && status < 400 ? "debug" : "info";
    request.log[level]({ req: request, status, ms: Math.round(elapsedTime) }, "request");
    done();
  });
}
