import { type Day, isSameData, nthWeekdaysOf, type Schedule, weekdayOf } from '@room-based-chore/core';
import { ToggleField } from '@/components/forms/ToggleField';
import { WeekdaysField } from '@/components/forms/WeekdaysField';
import { t } from '@/locales';
import { everyWeekdayText, keepToNthText } from '@/locales/setDays';

interface Props {
  schedule: Schedule;
  /** The date that the editor shows. */
  day: Day;
  onChange: (fields: Partial<Schedule>) => void;
}

function Weekly({ schedule: { weekdays }, day, onChange }: Props) {
  const [first = weekdayOf(day), ...others] = weekdays ?? [];
  return (
    <>
      <ToggleField
        label={
          others.length > 0
            ? t('editor.keepToThese')
            : t('editor.keepTo', { weekdays: everyWeekdayText(first) })
        }
        value={Boolean(weekdays)}
        onChange={(isOn) => onChange({ weekdays: isOn ? [first] : null })}
      />
      {weekdays && (
        <WeekdaysField
          label={t('editor.days')}
          value={weekdays}
          onChange={(days) => onChange({ weekdays: days })}
        />
      )}
    </>
  );
}

/** A date that was moved for one turn offers nothing of its own: the switch is then the one that is on. */
function Monthly({ schedule: { nthWeekday }, day, onChange }: Props) {
  const ofDay = nthWeekdaysOf(day);
  const choices = !nthWeekday || ofDay.some((each) => isSameData(each, nthWeekday)) ? ofDay : [nthWeekday];
  return choices.map((choice) => (
    <ToggleField
      key={String(choice)}
      label={keepToNthText(choice)}
      value={isSameData(choice, nthWeekday)}
      onChange={(isOn) => onChange({ nthWeekday: isOn ? choice : null })}
    />
  ));
}

export function SetDaysFields(props: Props) {
  const { recurrence } = props.schedule;
  return recurrence === 'weekly' ? <Weekly {...props} /> : recurrence === 'monthly' && <Monthly {...props} />;
}
