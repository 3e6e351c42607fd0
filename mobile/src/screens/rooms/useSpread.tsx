import { type Day, type Home, planSpread, type SpreadPlan, WEEKDAYS } from '@room-based-chore/core';
import { type ComponentProps, type ComponentType, useEffect, useState } from 'react';
import type { WeekdaysField } from '@/components/forms/WeekdaysField';
import { useAppState, useServices } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { t } from '@/locales';

/** The caller brings it, since the first screen must not wait for it to load. */
type DaysField = ComponentType<ComponentProps<typeof WeekdaysField>>;

/** What Spread out would do, worked out `delayMs` after the screen has shown the home, and how to ask for it. */
export function useSpread(home: Home | null, today: Day, delayMs: number, Days: DaysField) {
  const { actions } = useServices();
  const remembered = useAppState(({ settings }) => settings.spreadWeekdays) ?? WEEKDAYS;
  const { ask } = useSheets();
  const [plan, setPlan] = useState<SpreadPlan>();

  useEffect(() => {
    const planning = setTimeout(() => home && setPlan(planSpread(home, today, remembered)), delayMs);
    return () => clearTimeout(planning);
  }, [home, today, remembered, delayMs]);

  /** It is asked again whenever the days change, so that its counts stay true. */
  function askWith(weekdays: number[]) {
    if (!home) return;
    const { leaving, staying } = planSpread(home, today, weekdays);
    function changeDays(spreadWeekdays: number[]) {
      actions.changeSettings({ spreadWeekdays });
      askWith(spreadWeekdays);
    }
    ask({
      title: t('spread.question', { count: leaving.length }),
      message: t('spread.explanation', { staying }),
      fields: <Days label={t('spread.days')} value={weekdays} onChange={changeDays} />,
      confirmLabel: t('spread.action'),
      isHarmless: true,
      onConfirm: actions.spreadOut,
    });
  }

  return { plan, askToSpread: () => askWith(remembered) };
}
