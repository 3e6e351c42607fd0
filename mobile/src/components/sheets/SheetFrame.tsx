import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { FormScroll } from '../forms/FormScroll';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Remark } from '../ui/Remark';

export interface SheetAction {
  label: string;
  /** What it leads to. */
  detail?: string;
  onPress: () => void;
  destructive?: boolean;
  disabled?: boolean;
  repeats?: boolean;
}

interface Props {
  title: string;
  corner?: ReactNode;
  cancel: SheetAction;
  confirm?: SheetAction;
  alternative?: SheetAction;
  /** A problem with the whole sheet, shown just above its buttons. */
  error?: string;
  /** How many saves were refused. Each brings the first field at fault into view. */
  refusals?: number;
  /** Set when the child is a list, which scrolls by itself. */
  holdsList?: boolean;
  children: ReactNode;
}

/** The buttons sit outside the scrolling part, so neither a long form nor the keyboard hides them. */
export function SheetFrame({
  title,
  corner,
  cancel,
  confirm,
  alternative,
  error,
  refusals = 0,
  holdsList,
  children,
}: Props) {
  return (
    <>
      <View style={styles.head}>
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
        {corner}
      </View>
      {holdsList ? children : <FormScroll refusals={refusals}>{children}</FormScroll>}
      <View style={styles.foot}>
        <Remark text={error} isError />
        {alternative && <Button {...alternative} kind={alternative.destructive ? 'soft' : 'filled'} />}
        <View style={styles.buttons}>
          <Button {...cancel} kind="soft" style={styles.button} />
          {confirm && <Button {...confirm} style={styles.button} />}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    minHeight: 60,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingTop: space.xs,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: space.xs },
  foot: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
