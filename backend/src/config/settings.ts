import { homedir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import * as z from 'zod/mini';

const wholeNumber = (least: number, most: number) => {
  const error = `must be a whole number from ${least} to ${most}`;
  return z.pipe(
    z.string().check(z.regex(/^\d+$/, error)),
    z.coerce.number<string>().check(z.gte(least, error), z.lte(most, error)),
  );
};

function expressAccepts(trustProxy: string | number): boolean {
  try {
    express().set('trust proxy', trustProxy);
    return true;
  } catch {
    return false;
  }
}

// `true` is refused on purpose: it would let any caller choose their own address and dodge the limits.
const trustProxy = z
  .pipe(
    z.string(),
    z.transform((text) => (/^\d+$/.test(text) ? Number(text) : text)),
  )
  .check(z.refine(expressAccepts, 'must be the number of proxies, or their addresses (such as "loopback")'));

const settingsSchema = z.object({
  PORT: z._default(wholeNumber(0, 65535), 3000),
  HOST: z._default(z.string(), '127.0.0.1'),
  DATA_DIR: z._default(z.string(), join(homedir(), '.room-based-chore')),
  MONGODB_URI: z.optional(z.string().check(z.regex(/^mongodb(\+srv)?:\/\//, 'must start with mongodb://'))),
  TRUST_PROXY: z._default(trustProxy, 0),
  REQUESTS_PER_MINUTE: z._default(wholeNumber(1, 1e9), 1200),
  SHARES_PER_HOUR: z._default(wholeNumber(1, 1e9), 30),
});

export type ServerSettings = z.infer<typeof settingsSchema>;

/** A blank variable counts as unset. Throws, naming each setting that is wrong. */
export function readSettings(environment: Record<string, string | undefined>): ServerSettings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  throw new Error(parsed.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`).join('\n'));
}
