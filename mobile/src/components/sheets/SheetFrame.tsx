import { type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSheets } from '../../context/SheetContext';
import { space } from '../../theme';
import { RevealContext } from '../forms/Field';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Remark } from '../ui/Remark';

export interface SheetAction {
  label: string;
  onPress: () => void;
  destructive?: boolean;
  disabled?: boolean;
}

interface Props {
  title: string;
  corner?: ReactNode;
  cancel: SheetAction;
  confirm?: SheetAction;
  /** A problem with the whole sheet, shown just above its buttons. */
  error?: string;
  /** Set when the child is a list, which scrolls by itself. */
  holdsList?: boolean;
  children: ReactNode;
}

/** The buttons sit outside the scrolling part, so neither a long form nor the keyboard hides them. */
export function SheetFrame({ title, corner, cancel, confirm, error, holdsList, children }: Props) {
  const { whileOpen } = useSheets();
  const body = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const reveal = useCallback((field: View) => {
    if (content.current) field.measureLayout(content.current, (_x, y) => body.current?.scrollTo({ y }));
  }, []);

  return (
    <>
      <View style={styles.head}>
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
        {corner}
      </View>
      {holdsList ? (
        children
      ) : (
        <ScrollView ref={body} keyboardShouldPersistTaps="handled" style={styles.body}>
          <View ref={content} collapsable={false} style={styles.content}>
            <RevealContext value={reveal}>{children}</RevealContext>
          </View>
        </ScrollView>
      )}
      <View style={styles.foot}>
        <Remark text={error} isError />
        <View style={styles.buttons}>
          <Button {...cancel} kind="soft" style={styles.button} />
          {confirm && <Button {...confirm} onPress={whileOpen(confirm.onPress)} style={styles.button} />}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingTop: space.xs,
  },
  title: { flex: 1, paddingVertical: space.xs },
  body: { flexGrow: 0 },
  content: { paddingHorizontal: space.lg, paddingVertical: space.xxs, gap: space.sm },
  foot: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, minWidth: '40%' },
});
