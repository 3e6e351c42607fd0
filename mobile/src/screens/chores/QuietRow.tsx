import { StyleSheet, View } from 'react-native';
import { BINDING, RULE_HEIGHT } from '@/components/notebook/metrics';
import { QuietPicture } from '@/components/notebook/QuietPicture';
import { AppText } from '@/components/ui/AppText';
import { space, type Tints } from '@/theme';

export function QuietRow({ title, detail, tints }: { title: string; detail?: string; tints: Tints }) {
  return (
    <View style={styles.block}>
      <QuietPicture tints={tints} />
      <AppText variant="pageHeading" role="heading" centered>
        {title}
      </AppText>
      {detail && (
        <AppText variant="caption" tone="grey" centered>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    minHeight: RULE_HEIGHT * 3,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    marginLeft: BINDING,
  },
});
