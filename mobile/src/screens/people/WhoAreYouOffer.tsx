import { type Home, livePeople } from '@room-based-chore/core';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Offer } from '@/components/ui/Offer';
import { Remark } from '@/components/ui/Remark';
import { useServices } from '@/context/ServicesContext';
import { t } from '@/locales';
import { space } from '@/theme';

export function WhoAreYouOffer({ home }: { home: Home }) {
  const { actions } = useServices();
  return (
    <Offer
      title={t('people.askTitle')}
      dismiss={{ label: t('common.notNow'), onPress: () => actions.setMe() }}
    >
      <Remark text={t('people.askMessage')} />
      <View style={styles.names}>
        {livePeople(home).map(({ id, name }) => (
          <Button key={id} label={name} onPress={() => actions.setMe(id)} style={styles.name} />
        ))}
      </View>
    </Offer>
  );
}

const styles = StyleSheet.create({
  names: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    paddingTop: space.xs,
  },
  name: { maxWidth: '100%' },
});
