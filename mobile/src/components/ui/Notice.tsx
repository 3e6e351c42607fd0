import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { space } from '@/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

interface Props {
  message: string;
  detail?: string;
  /** Set for news that is no trouble. */
  isCalm?: boolean;
  actionLabel: string;
  onAction: () => void;
}

/** News that stays until the user acts on it. */
export function Notice({ message, detail, isCalm, actionLabel, onAction }: Props) {
  useAnnouncement(!isCalm && message);
  return (
    <Card flush role={isCalm ? undefined : 'alert'} style={styles.notice}>
      <View style={styles.text}>
        <AppText variant="action" tone={isCalm ? 'ink' : 'late'}>
          {message}
        </AppText>
        {detail && (
          <AppText variant="caption" tone="grey">
            {detail}
          </AppText>
        )}
      </View>
      <Button kind="plain" label={actionLabel} onPress={onAction} />
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: space.sm,
    paddingLeft: space.md,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
