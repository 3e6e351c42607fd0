import { shortWeekdayName, weekdayName } from '@/locales/dates';
import { deviceWeek } from '@/services/device/week';
import { CheckChips } from './CheckChips';

interface Props {
  label: string;
  value: readonly number[];
  onChange: (weekdays: number[]) => void;
}

/** The last day that is chosen can't be cleared. */
export function WeekdaysField({ label, value, onChange }: Props) {
  const options = deviceWeek().map((day) => ({
    value: day,
    name: weekdayName(day),
    text: shortWeekdayName(day),
  }));
  return (
    <CheckChips
      label={label}
      options={options}
      chosen={value}
      onChange={(days) => days.length > 0 && onChange(days.sort())}
    />
  );
}
