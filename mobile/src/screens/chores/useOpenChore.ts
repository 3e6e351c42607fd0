import { useEffect } from 'react';
import { useServices } from '@/context/ServicesContext';

/** Keeps a finished one-off from being deleted at midnight while a sheet shows it. */
export function useOpenChore(id: string): void {
  const { actions } = useServices();
  useEffect(() => {
    actions.setOpenChore(id);
    return () => actions.setOpenChore(null);
  }, [actions, id]);
}
