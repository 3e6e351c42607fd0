import { type ErrorCode, errorReplySchema } from '@room-based-chore/core';
import { type AxiosRequestConfig, create } from 'axios';
import type { ZodMiniType } from 'zod/mini';

const TIMEOUT_MS = 10_000;

export type FailureKind = Exclude<ErrorCode, 'unavailable'> | 'offline';

export class ApiFailure extends Error {
  constructor(readonly kind: FailureKind) {
    super(kind);
  }
}

export const failureKind = (error: unknown): FailureKind =>
  error instanceof ApiFailure ? error.kind : 'offline';

/** Only this API's own replies are believed. A proxy's 404, a hotel's log-in page and any 5xx mean offline. */
export function createClient(baseURL: string) {
  const http = create({ baseURL, timeout: TIMEOUT_MS, validateStatus: null });

  return async <T>(
    config: AxiosRequestConfig,
    expectedStatus: number,
    schema: ZodMiniType<T>,
  ): Promise<T> => {
    const reply = await http.request<unknown>(config).catch(() => null);
    if (!reply || reply.status >= 500) throw new ApiFailure('offline');
    if (reply.status === expectedStatus) {
      const parsed = schema.safeParse(reply.data);
      if (parsed.success) return parsed.data;
    }
    const code = errorReplySchema.safeParse(reply.data).data?.error.code;
    throw new ApiFailure(code && code !== 'unavailable' ? code : 'offline');
  };
}
