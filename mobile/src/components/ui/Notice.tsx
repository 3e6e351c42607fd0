import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { space } from '@/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

interface Props {
  message: string;
  detail?: string;
  actionLabel: string;
  onAction: () => void;
}

/** News that stays until the user acts on it. */
export function Notice({ message, detail, actionLabel, onAction }: Props) {
  useAnnouncement(message);
  return (
    <Card flush role="alert" style={styles.notice}>
      <View style={styles.text}>
        <AppText variant="action" tone="late">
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
