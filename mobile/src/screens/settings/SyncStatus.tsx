import { Remark } from '@/components/ui/Remark';
import { useAppState } from '@/context/ServicesContext';
import { useHomeWhileFocused } from '@/hooks/useHomeWhileFocused';
import { t } from '@/locales';
import { outgoing } from '@/services/sync/outgoing';
import { isRevoking } from '@/services/sync/revocations';

export function SyncStatus() {
  const { home } = useHomeWhileFocused();
  const refused = useAppState((state) => state.refused);
  const isStopping = useAppState(isRevoking);
  const isServerOld = useAppState(({ syncFailure }) => syncFailure === 'oldServer');
  const queue = outgoing({ home, refused });
  const line = (key: 'waiting' | 'refused' | 'full' | 'unreadable', { length: count }: readonly unknown[]) =>
    count > 0 && t(`share.${key}`, { count });
  return (
    <>
      <Remark text={line('waiting', [...queue.sendable, ...queue.unreadable])} />
      <Remark text={line('refused', queue.invalid)} isError />
      <Remark text={line('full', queue.full)} isError />
      <Remark text={line('unreadable', home?.membership.unreadable ?? [])} isError />
      <Remark text={isServerOld && t('share.oldServer')} isError />
      <Remark text={isStopping && t('share.revoking')} />
    </>
  );
}
