import { Offer } from '@/components/ui/Offer';
import { Remark } from '@/components/ui/Remark';
import { useServices } from '@/context/ServicesContext';
import { t } from '@/locales';

export function InstallHint() {
  const { actions } = useServices();
  return (
    <Offer
      title={t('install.title')}
      dismiss={{
        label: t('common.dismiss'),
        onPress: () => actions.changeSettings({ installHintSeen: true }),
      }}
    >
      <Remark text={t('install.message')} />
    </Offer>
  );
}
