import { useAppState, useIsShared, useServices } from '@/context/ServicesContext';
import { useBusy } from '@/hooks/useBusy';
import { t } from '@/locales';
import { IconButton } from './ui/IconButton';

/** Pull-to-refresh for those who can't pull. Its icon shows when the server is out of reach. */
export function RefreshButton({ color }: { color: string }) {
  const { sync } = useServices();
  const { busy, run } = useBusy();
  const offline = useAppState((state) => state.syncFailure === 'offline');
  if (!useIsShared()) return null;
  return (
    <IconButton
      icon={offline ? 'cloud-offline-outline' : 'refresh'}
      label={t('common.refresh')}
      color={color}
      onPress={() => run(sync.refresh)}
      style={busy && { opacity: 0.5 }}
    />
  );
}
