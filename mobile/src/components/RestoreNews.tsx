import { useAppState, useServices } from '@/context/ServicesContext';
import { t } from '@/locales';
import { Offer } from './ui/Offer';

/** What a restore did, as it was worded then, until it is dismissed. */
export function RestoreNews() {
  const { actions } = useServices();
  const news = useAppState((state) => state.restoreNews);
  const dismiss = { label: t('common.dismiss'), onPress: actions.dismissRestoreNews };
  return news && <Offer title={news} isOutcome dismiss={dismiss} />;
}
