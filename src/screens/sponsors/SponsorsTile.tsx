import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../components/Tile';

export function SponsorsTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tile
      icon="handshake"
      title={t('sponsors.title')}
      subtitle={t('sponsors.tileSubtitle')}
      onPress={() => navigation.navigate('Sponsors')}
    />
  );
}
