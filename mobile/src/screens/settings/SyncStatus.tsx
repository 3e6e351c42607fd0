import { queuedRecords } from '@room-based-chore/core';
import { Remark } from '../../components/ui/Remark';
import { useAppState } from '../../context/ServicesContext';
import { useHomeWhileFocused } from '../../hooks/useHomeWhileFocused';
import { t } from '../../locales';

export function SyncStatus() {
  const { home } = useHomeWhileFocused();
  const refusedVersions = useAppState((state) => state.refused);
  const isRevoking = useAppState(({ revocations }) => revocations.length > 0);
  const queue = queuedRecords(home);
  const refused = queue.filter((record) => refusedVersions.has(record)).length;
  const waiting = queue.length - refused;
  return (
    <>
      <Remark text={waiting > 0 && t('share.waiting', { count: waiting })} />
      <Remark text={refused > 0 && t('share.refused', { count: refused })} isError />
      <Remark text={isRevoking && t('share.revoking')} />
    </>
  );
}
