import { useEffect, useState } from 'react';

/** True for `ms` after `value` changes under the same `id`. A new id is a recycled row, not a change. */
export function useJustChanged(id: string, value: boolean, ms: number): boolean {
  const [seen, setSeen] = useState({ id, value, justChanged: false });
  if (seen.id !== id || seen.value !== value) setSeen({ id, value, justChanged: seen.id === id });

  useEffect(() => {
    if (!seen.justChanged) return;
    const timer = setTimeout(() => setSeen({ ...seen, justChanged: false }), ms);
    return () => clearTimeout(timer);
  }, [seen, ms]);

  return seen.justChanged;
}
