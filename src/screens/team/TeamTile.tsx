import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../components/Tile';

export function TeamTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tile
      icon="shield-check"
      title={t('team.title')}
      subtitle={t('team.tileSubtitle')}
      onPress={() => navigation.navigate('Team')}
    />
  );
}
