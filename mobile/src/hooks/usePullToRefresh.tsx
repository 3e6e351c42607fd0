import { Platform, RefreshControl } from 'react-native';
import { useIsShared, useServices } from '@/context/ServicesContext';
import { useBusy } from './useBusy';

/** Pull-to-refresh for a list, while the home is shared. The web has only the Refresh button. */
export function usePullToRefresh() {
  const { sync } = useServices();
  const isShared = useIsShared();
  const { busy, run } = useBusy();
  return isShared && Platform.OS !== 'web' ? (
    <RefreshControl refreshing={busy} onRefresh={() => run(sync.refresh)} />
  ) : undefined;
}
