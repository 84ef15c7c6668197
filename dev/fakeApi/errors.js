import { isSupervisor } from '@rondalog/domain/permissions.js';

/** A route throws this to reply with `{ statusCode, errorCode, message }`. */
export class HttpError extends Error {
  constructor(statusCode, errorCode, message) {
    super(message);
    this.statusCode = statusCode;
    this.errorCode = errorCode;
  }
}

/** Something that the user may not see gets the same reply as something that does not exist. */
export function assertFound(isFound) {
  if (!isFound) {
    throw new HttpError(404, 'not_found', 'Not Found');
  }
}

/** `refusal` is null, or the `{ statusCode, errorCode, message }` of a rule in the domain. */
export function assertNoRefusal(refusal) {
  if (refusal) {
    throw new HttpError(refusal.statusCode, refusal.errorCode, refusal.message);
  }
}

export function assertSupervisor(user) {
  if (!isSupervisor(user)) {
    throw new HttpError(403, 'supervisor_required', 'Only a supervisor may send this request');
  }
}

/** Returns `input` parsed by the zod `schema`, or throws a 400 that names each invalid field. */
export function parseRequest(schema, input) {
  const { success, data, error } = schema.safeParse(input);
  if (!success) {
    const reasons = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
    throw new HttpError(400, 'invalid_request', reasons.join('; '));
  }
  return data;
}

export const SWITCH_REFUSAL = {
  statusCode: 403,
  errorCode: 'forbidden',
  message: 'The "refusing" switch of the fake API is on',
};
