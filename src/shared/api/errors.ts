import type { ErrorBody } from '../../../domain/fields';

export class ApiError extends Error {
  /** 0 when no answer came. */
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly related: NonNullable<ErrorBody['related']>;
  /** With whatever else the route added to it. */
  readonly body: ErrorBody;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.body = body;
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.related = body.related ?? [];
  }
}

export function hasCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
