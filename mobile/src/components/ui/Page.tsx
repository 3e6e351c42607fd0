import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/theme';
import { Backdrop } from './Backdrop';
import { KeyboardRoom } from './KeyboardRoom';

interface Props {
  children: ReactNode;
  topBar?: ReactNode;
  centered?: boolean;
  /** Space to keep free at the end, for what floats there. */
  clearance?: number;
}

export function Page({ children, topBar, centered, clearance = 0 }: Props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Backdrop>
      {topBar}
      <KeyboardRoom style={styles.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            centered && styles.centered,
            { paddingBottom: bottom + clearance + space.lg },
          ]}
        >
          {children}
        </ScrollView>
      </KeyboardRoom>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: space.lg, gap: space.lg },
  centered: { justifyContent: 'center' },
});
