import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { BINDING } from '@/components/notebook/metrics';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useSheets } from '@/context/SheetContext';
import { t } from '@/locales';
import { space, type Tints } from '@/theme';
import { SuggestionsSheet } from '../suggestions/SuggestionsSheet';
import { ChoreEditor } from '../chores/ChoreEditor';

interface Props extends Pick<ScrollViewProps, 'refreshControl'> {
  roomId: string;
  tints: Tints;
}

export function EmptyRoom({ roomId, tints, refreshControl }: Props) {
  const { open } = useSheets();
  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
      <EmptyState
        icon="pencil-outline"
        title={t('room.emptyTitle')}
        message={t('room.emptyMessage')}
        tints={tints}
      >
        <Button
          label={t('suggestions.title')}
          tints={tints}
          onPress={() => open(<SuggestionsSheet roomId={roomId} />)}
        />
        <Button
          label={t('room.addChore')}
          tints={tints}
          kind="soft"
          onPress={() => open(<ChoreEditor roomId={roomId} />)}
        />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { padding: space.lg, paddingLeft: BINDING + space.sm } });
