import type { SpreadPlan } from '@room-based-chore/core';
import { useServices } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { t } from '@/locales';

export function useAskToSpread() {
  const { actions } = useServices();
  const { ask } = useSheets();
  return ({ leaving, staying }: SpreadPlan) =>
    ask({
      title: t('spread.question', { count: leaving.length }),
      message: t('spread.explanation', { staying }),
      confirmLabel: t('spread.action'),
      isHarmless: true,
      onConfirm: actions.spreadOut,
    });
}
