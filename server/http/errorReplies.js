import { Rejection } from "../../core/change/rejection.js";

const CODES = {
  400: "validation",
  404: "not_found",
  413: "too_large",
  415: "unsupported_type",
  429: "rate_limited",
};

/** Every error leaves as `{code, message}`. A server fault is logged, and its details stay here. */
export function replyWithError(error, request, reply) {
  if (error instanceof Rejection) {
    const { reason, ...details } = error.toJSON();
    return reply.code(reason === "forbidden" ? 403 : 400).send({ code: reason, ...details });
  }
  const { statusCode = 500, message } = error;
  if (statusCode < 500)
    return reply.code(statusCode).send({ code: CODES[statusCode] ?? error.code, message });
  request.log.error({ err: error }, "request failed");
  return reply.code(500).send({ code: "internal", message: "The server failed. Try again." });
}
