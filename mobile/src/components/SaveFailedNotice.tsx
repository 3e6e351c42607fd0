import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppState, useServices } from '@/context/ServicesContext';
import { t } from '@/locales';
import { space } from '@/theme';
import { Notice } from './ui/Notice';

export function SaveFailedNotice() {
  const { persistence } = useServices();
  const { top } = useSafeAreaInsets();
  if (!useAppState((state) => state.saveFailed)) return null;
  return (
    <View style={{ padding: space.xs, paddingTop: top + space.xs }}>
      <Notice
        message={t('trouble.saveFailed')}
        actionLabel={t('common.tryAgain')}
        onAction={() => void persistence.flush()}
      />
    </View>
  );
}
