import { type Chore, type Day, type Home, type Postponement, postponements } from '@room-based-chore/core';
import { t } from '@/locales';
import { shortDate } from '@/locales/dates';

const ICONS = {
  tomorrow: 'sunny-outline',
  nextWeek: 'calendar-outline',
  skip: 'play-skip-forward-outline',
} as const;

export const postponementChoices = (
  home: Home,
  chore: Chore,
  today: Day,
  choose: (kind: Postponement) => void,
) =>
  postponements(home, chore, today).map(({ kind, day }) => ({
    icon: ICONS[kind],
    label: t(`postpone.${kind}`),
    detail: shortDate(day, today),
    onPress: () => choose(kind),
  }));
