import { useHome, useServices } from '@/context/ServicesContext';
import { t } from '@/locales';
import { Notice } from './ui/Notice';

export function LostSharingNotice() {
  const { sharing } = useServices();
  if (!useHome(({ membership }) => membership.sharingLost && !membership.isLossDismissed)) return null;
  return (
    <Notice
      message={t('share.lost')}
      detail={t('share.lostDetail')}
      actionLabel={t('common.dismiss')}
      onAction={sharing.dismissLoss}
    />
  );
}
