import { distinctByName, findRoom, nameKey, type Problems, type Suggestion } from '@room-based-chore/core';
import { suggestionsFor } from '@room-based-chore/core/suggestions';
import { useCallback, useMemo, useState } from 'react';
import { ListSheet } from '@/components/sheets/ListSheet';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { useUnsavedInput } from '@/hooks/useForm';
import { t } from '@/locales';
import { problemText } from '@/locales/phrases';
import { SuggestionRow } from './SuggestionRow';

export function SuggestionsSheet({ roomId }: { roomId: string }) {
  const { store, actions, language } = useServices();
  const { close } = useSheets();

  // Read once, so that the list doesn't shift under a finger or empty itself as the sheet leaves.
  const [{ room, ideas }] = useState(() => {
    const { home, today } = store.getState();
    const found = home && findRoom(home, roomId);
    return {
      room: found,
      ideas: home && found ? suggestionsFor(home, found, today, language.ideaNames()) : [],
    };
  });
  const [picked, setPicked] = useState<Suggestion[]>([]);
  const [problems, setProblems] = useState<Problems | null>(null);
  useUnsavedInput(picked.length > 0);

  const pickedNames = new Set(picked.map(({ name }) => nameKey(name)));
  const allIdeas = useMemo(() => distinctByName(ideas), [ideas]);
  const hasAll = picked.length === allIdeas.length;

  // One name is one choice, under however many room types it is listed.
  const toggle = useCallback(
    (idea: Suggestion) =>
      setPicked((current) => {
        const others = current.filter(({ name }) => nameKey(name) !== nameKey(idea.name));
        return others.length < current.length ? others : [...current, idea];
      }),
    [],
  );

  function add() {
    const refusal = actions.addSuggestions(roomId, picked);
    setProblems(refusal);
    if (!refusal) close();
  }

  return (
    <ListSheet
      title={t('suggestions.title')}
      corner={
        ideas.length > 0 && (
          <Button
            kind="plain"
            label={t(hasAll ? 'suggestions.selectNone' : 'suggestions.selectAll')}
            onPress={() => setPicked(hasAll ? [] : distinctByName([...picked, ...ideas]))}
          />
        )
      }
      cancel={{ label: t('suggestions.skip'), onPress: close }}
      confirm={{
        label: t('suggestions.add', { count: picked.length }),
        onPress: add,
        disabled: picked.length === 0,
      }}
      error={problemText(problems?.form ?? problems?.roomId)}
      hint={ideas.length > 0 ? t('suggestions.hint', { name: room?.name ?? '' }) : t('suggestions.exhausted')}
      items={ideas}
      chosen={picked}
      renderItem={({ item, index }) => (
        <SuggestionRow
          idea={item}
          startsGroup={room?.type === 'custom' && ideas[index - 1]?.roomType !== item.roomType}
          picked={pickedNames.has(nameKey(item.name))}
          onToggle={toggle}
        />
      )}
    />
  );
}
