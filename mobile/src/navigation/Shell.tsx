import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { SaveFailedNotice } from '@/components/SaveFailedNotice';
import { useAppState, useServices } from '@/context/ServicesContext';
import { createSheets, SheetContext } from '@/context/SheetContext';
import { t } from '@/locales';
import { later } from '@/screens/later';
import { TroubleScreen } from '@/screens/trouble/TroubleScreen';
import { keepTrying } from '@/services/keepTrying';
import { runWhileShown } from '@/services/lifecycle';
import { AppNavigator } from './AppNavigator';

const SheetHost = later('SheetHost');

function OpenHome() {
  const services = useServices();
  const slot = useAppState((state) => state.slot);
  const [sheets] = useState(createSheets);
  const isCovered = useStore(sheets.store, (state) => state.isOpen);

  useEffect(() => runWhileShown(services), [services]);
  useEffect(() => sheets.close(), [sheets, slot]);

  return (
    <SheetContext value={sheets}>
      {/* A flattened view would hand its children to a new parent each time that it was hidden. */}
      <View style={styles.fill} aria-hidden={isCovered} collapsable={false}>
        <SaveFailedNotice />
        {/* Its own safe area, since the notice may already cover the status bar's. */}
        <SafeAreaProvider>
          <AppNavigator />
        </SafeAreaProvider>
      </View>
      <SheetHost />
    </SheetContext>
  );
}

/** Shows nothing but a retry until storage has been read, so a failed read never looks like a new device. */
export function Shell() {
  const { open } = useServices();
  const phase = useAppState((state) => state.phase);

  // It fails only where a browser could not fetch the phrases, without which there is nothing to show.
  useEffect(() => keepTrying(open), [open]);

  if (phase === 'opening') return null;
  if (phase === 'ready') return <OpenHome />;
  return (
    <TroubleScreen
      title={t('trouble.unreadableTitle')}
      message={t(phase === 'tooNew' ? 'trouble.tooNewMessage' : 'trouble.unreadableMessage')}
      actionLabel={t('common.tryAgain')}
      onAction={() => void open()}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
