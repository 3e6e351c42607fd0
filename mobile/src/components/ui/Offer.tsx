import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { space } from '@/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

interface Choice {
  label: string;
  onPress: () => void;
}

interface Props {
  title: string;
  /** Set when the title answers something that the user did, so that it is spoken. */
  isOutcome?: boolean;
  accept?: Choice;
  dismiss: Choice;
  children?: ReactNode;
}

/** A card that suggests something, and can be sent away. */
export function Offer({ title, isOutcome, accept, dismiss, children }: Props) {
  useAnnouncement(isOutcome && title);
  return (
    <Card style={styles.card}>
      <View role={isOutcome ? 'alert' : undefined} style={styles.text}>
        <AppText variant="action">{title}</AppText>
        {children}
      </View>
      <View style={styles.buttons}>
        {accept && <Button {...accept} />}
        <Button {...dismiss} kind={accept ? 'plain' : 'soft'} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  text: { gap: 2, alignItems: 'flex-start' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
