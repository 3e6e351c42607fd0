import type { Person } from '@room-based-chore/core';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { useSheets } from '@/context/SheetContext';

interface Props {
  title: string;
  people: readonly Person[];
  onChoose: (personId: string) => void;
}

export function NamesMenu({ title, people, onChoose }: Props) {
  const { closeThen } = useSheets();
  return (
    <MenuSheet
      title={title}
      actions={people.map(({ id, name }) => ({
        id,
        icon: 'person-outline',
        label: name,
        onPress: closeThen(() => onChoose(id)),
      }))}
    />
  );
}
