import type { ErrorCode } from '@room-based-chore/core';

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAt?: Date,
  ) {
    super(message);
  }
}

export function found<T>(value: T | undefined): T {
  if (value === undefined) throw new ApiError('not_found', 'No household has this code.');
  return value;
}
