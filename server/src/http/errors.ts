export type FieldErrors = Record<string, string>;

interface ApiErrorOptions {
  fieldErrors?: FieldErrors;
  /** Values that the app needs to offer a next step, such as the id of a blocking record. */
  details?: Record<string, unknown>;
}

/** An error whose `message` is shown to the user and whose `code` the app branches on. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly options: ApiErrorOptions = {},
  ) {
    super(message);
  }
}

export class UnauthenticatedError extends ApiError {
  constructor() {
    super(401, 'unauthenticated', 'Please sign in again.');
  }
}

export class ForbiddenError extends ApiError {
  constructor() {
    super(403, 'forbidden', 'Not allowed');
  }
}

export class NotFoundError extends ApiError {
  constructor() {
    super(404, 'not_found', 'We could not find that record.');
  }
}

export class StaleUpdateError extends ApiError {
  constructor() {
    super(409, 'stale_update', 'Someone else changed this record. Reload it and try again.');
  }
}

export class ValidationError extends ApiError {
  constructor(fieldErrors: FieldErrors) {
    super(422, 'validation_failed', 'Check the highlighted fields.', { fieldErrors });
  }
}

export class InvalidCursorError extends ValidationError {
  constructor() {
    super({ cursor: 'Use the nextCursor value of the previous page' });
  }
}

export class BusinessRuleError extends ApiError {
  constructor(code: string, message: string, details?: Record<string, unknown>) {
    super(422, code, message, { details });
  }
}
