import { isEmpty, isSameData, type Problems } from '@room-based-chore/core';
import { useEffect, useState } from 'react';
import { useSheets } from '@/context/SheetContext';

export function useUnsavedInput(hasInput: boolean): void {
  const { setHasUnsavedInput } = useSheets();
  useEffect(() => {
    setHasUnsavedInput(hasInput);
    return () => setHasUnsavedInput(false);
  }, [hasInput, setHasUnsavedInput]);
}

/** A sheet's draft. A refused save keeps it, and a field's problem goes when that field is touched. */
export function useForm<T extends object>(initial: T | (() => T)) {
  const [opened] = useState(initial);
  const [draft, setDraft] = useState(opened);
  const [problems, setProblems] = useState<Problems>({});
  const [refusals, setRefusals] = useState(0);
  const edited = Object.fromEntries(
    Object.entries(draft).filter(([field, value]) => !isSameData(value, opened[field as keyof T])),
  ) as Partial<T>;
  useUnsavedInput(!isEmpty(edited));

  function change(fields: Partial<T>) {
    setDraft((current) => ({ ...current, ...fields }));
    setProblems((current) =>
      Object.fromEntries(Object.entries(current).filter(([field]) => !(field in fields))),
    );
  }

  /** Takes an action's result, and returns whether it went through. */
  function accept(refusal: Problems | null): boolean {
    setProblems(refusal ?? {});
    if (refusal) setRefusals((count) => count + 1);
    return refusal === null;
  }

  return { draft, edited, problems, refusals, change, accept };
}
