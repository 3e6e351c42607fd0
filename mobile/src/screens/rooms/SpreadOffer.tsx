import type { Day, Home } from '@room-based-chore/core';
import { Offer } from '@/components/ui/Offer';
import { Remark } from '@/components/ui/Remark';
import { useServices } from '@/context/ServicesContext';
import { t } from '@/locales';
import { later } from '../later';
import { useSpread } from './useSpread';

const WeekdaysField = later('WeekdaysField');

const AFTER_FIRST_FRAME_MS = 50;

export function SpreadOffer({ home, today }: { home: Home; today: Day }) {
  const { actions } = useServices();
  const { plan, askToSpread } = useSpread(home, today, AFTER_FIRST_FRAME_MS, WeekdaysField);
  return (
    <Offer
      title={t('spread.offerTitle')}
      accept={{ label: t('spread.action'), onPress: askToSpread }}
      dismiss={{
        label: t('common.notNow'),
        onPress: () => actions.changeSettings({ spreadDismissedOn: today }),
      }}
    >
      <Remark text={t('spread.offerMessage', { staying: plan?.staying ?? '…' })} />
    </Offer>
  );
}
