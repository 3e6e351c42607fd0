import { findPerson, hasHousehold, livePeople } from '@room-based-chore/core';
import { useState } from 'react';
import { CheckChips } from '@/components/forms/CheckChips';
import { useAppState } from '@/context/ServicesContext';
import { t } from '@/locales';
import { whoText } from '@/locales/people';

/** Draws nothing until there are two names. The chips keep the places that they opened in, so none moves under a finger. */
export function WhoField({
  value,
  onChange,
}: {
  value: readonly string[];
  onChange: (who: string[]) => void;
}) {
  const home = useAppState((state) => state.home);
  const [first] = useState(value);
  if (!home || !hasHousehold(home)) return null;

  const peopleWith = (ids: readonly string[]) => ids.flatMap((id) => findPerson(home, id) ?? []);
  const options = [...new Set([...peopleWith(first), ...livePeople(home)])].map(({ id, name }) => ({
    value: id,
    name,
  }));
  return (
    <CheckChips
      label={t('who.title')}
      hint={whoText(peopleWith(value))}
      options={options}
      chosen={value}
      onChange={onChange}
    />
  );
}
