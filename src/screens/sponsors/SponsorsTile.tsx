import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { useSponsors } from '../../api/sponsors';
import { Tile } from '../../components/Tile';
import { useEvent } from '../../navigation/EventContext';

export function SponsorsTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: sponsors } = useSponsors(useEvent().id);
  const count = sponsors?.reduce((total, { leadCount }) => total + leadCount, 0) ?? 0;
  const summary = sponsors?.length ? t('sponsors.leadCount', { count }) : t('sponsors.tileEmpty');
  return (
    <Tile
      icon="handshake"
      title={t('sponsors.title')}
      subtitle={sponsors ? summary : t('sponsors.tileUnknown')}
      onPress={() => navigation.navigate('Sponsors')}
    />
  );
}
