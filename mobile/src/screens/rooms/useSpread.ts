import { type Day, type Home, planSpread, type SpreadPlan } from '@room-based-chore/core';
import { useEffect, useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { t } from '@/locales';

/** What Spread out would do, worked out `delayMs` after the screen has shown the home, and how to ask for it. */
export function useSpread(home: Home | null, today: Day, delayMs: number) {
  const { actions } = useServices();
  const { ask } = useSheets();
  const [plan, setPlan] = useState<SpreadPlan>();

  useEffect(() => {
    const planning = setTimeout(() => home && setPlan(planSpread(home, today)), delayMs);
    return () => clearTimeout(planning);
  }, [home, today, delayMs]);

  function askToSpread() {
    if (!home) return;
    const { leaving, staying } = planSpread(home, today);
    ask({
      title: t('spread.question', { count: leaving.length }),
      message: t('spread.explanation', { staying }),
      confirmLabel: t('spread.action'),
      isHarmless: true,
      onConfirm: actions.spreadOut,
    });
  }

  return { plan, askToSpread };
}
