import type { Day, Home } from '@room-based-chore/core';
import { StyleSheet, View } from 'react-native';
import { useTrailingState } from '@/context/ServicesContext';
import { space, type TextVariant, type Tints, type, useTextScale } from '@/theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { useBoxColumn } from './boxSize';
import { BINDING } from './metrics';

const LONG_NAME = 14;
const STATUS_LINE = 19;

interface Props {
  icon: IconName;
  title: string;
  tints: Tints;
  /** The line under the title. It follows a tick a frame late. */
  status: (home: Home, today: Day) => string;
}

const useScaleOf = (variant: TextVariant) => Math.min(useTextScale(), type[variant].mostScale ?? Infinity);

function Status({ status }: Pick<Props, 'status'>) {
  const { home, today } = useTrailingState();
  // Its height is set, so that a tick never moves the page. Large text needs a second line.
  const scale = useScaleOf('pageStatus');
  const lines = scale > 1.1 ? 2 : 1;
  return (
    <AppText
      variant="pageStatus"
      tone="grey"
      numberOfLines={lines}
      style={{ minHeight: lines * STATUS_LINE * scale }}
    >
      {home && status(home, today)}
    </AppText>
  );
}

export function PageTitle({ icon, title, tints, status }: Props) {
  const isLong = title.length * useScaleOf('pageTitle') > LONG_NAME;
  return (
    <View style={styles.head}>
      <View style={[styles.rule, { backgroundColor: tints.heavyRule }]} />
      <View style={[styles.icon, { width: useBoxColumn() }]}>
        <Icon name={icon} size={29} color={tints.accent} />
      </View>
      <View style={styles.text}>
        <AppText variant={isLong ? 'pageHeading' : 'pageTitle'} role="heading">
          {title}
        </AppText>
        <Status status={status} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: BINDING,
    paddingTop: space.lg,
    paddingBottom: space.md,
  },
  rule: { position: 'absolute', left: BINDING + 4, right: 0, bottom: 0, height: 2 },
  icon: { alignItems: 'center' },
  text: { flex: 1, paddingRight: space.sm },
});
