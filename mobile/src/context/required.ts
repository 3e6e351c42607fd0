import { type Context, use } from 'react';

export function useRequired<T>(context: Context<T | null>): T {
  const value = use(context);
  if (value === null) throw new Error('A component is outside the provider that it needs.');
  return value;
}
