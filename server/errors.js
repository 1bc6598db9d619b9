/** A fault in how a command was called or set up. The command line prints it without a stack. */
export class UsageError extends Error {}

export class HttpError extends Error {
  constructor(statusCode, code, message) {
    super(message);
    Object.assign(this, { statusCode, code });
  }
}

export const badRequest = (message) => new HttpError(400, "validation", message);
export const unauthorized = (message = "Sign in again") =>
  new HttpError(401, "unauthorized", message);
export const notAllowed = (message = "Your role cannot do this") =>
  new HttpError(403, "forbidden", message);
export const notFound = (message = "Not found") => new HttpError(404, "not_found", message);
export const conflict = (message) => new HttpError(409, "conflict", message);
export const unsupported = (message) => new HttpError(415, "unsupported_type", message);
