import { type ErrorCode, errorReplySchema } from '@room-based-chore/core';
import type { AxiosRequestConfig } from 'axios';
import type { ZodMiniType } from 'zod/mini';

/** Short enough that a change held up by a dead connection still leaves within 10 s of the network's return. */
export const STALL_MS = 8000;

export type FailureKind = Exclude<ErrorCode, 'unavailable'> | 'offline' | 'oldServer';

export class ApiFailure extends Error {
  constructor(readonly kind: FailureKind) {
    super(kind);
  }
}

export const failureKind = (error: unknown): FailureKind =>
  error instanceof ApiFailure ? error.kind : 'offline';

/** No first screen needs it. */
export const loadHttp = () => import('axios');

/** Only this API's own replies are believed. A proxy's 404, a hotel's log-in page and any 5xx mean offline. */
export function createClient(baseURL: string) {
  /** axios's own `timeout` bounds the whole call, which a slow link can never meet. This one bounds a silence. */
  async function requestUnlessStalled({ timeout = STALL_MS, ...config }: AxiosRequestConfig) {
    const { default: http } = await loadHttp();
    const stalling = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const noteProgress = () => {
      clearTimeout(timer);
      timer = setTimeout(() => stalling.abort(), timeout);
    };
    noteProgress();
    return http
      .request<unknown>({
        ...config,
        baseURL,
        validateStatus: null,
        signal: stalling.signal,
        onUploadProgress: noteProgress,
        onDownloadProgress: noteProgress,
      })
      .finally(() => clearTimeout(timer));
  }

  return async <T>(
    config: AxiosRequestConfig,
    expectedStatus: number,
    schema: ZodMiniType<T>,
  ): Promise<T> => {
    const reply = await requestUnlessStalled(config).catch(() => null);
    if (!reply || reply.status >= 500) throw new ApiFailure('offline');
    if (reply.status === expectedStatus) {
      const parsed = schema.safeParse(reply.data);
      if (parsed.success) return parsed.data;
    }
    const code = errorReplySchema.safeParse(reply.data).data?.error.code;
    throw new ApiFailure(code && code !== 'unavailable' ? code : 'offline');
  };
}
