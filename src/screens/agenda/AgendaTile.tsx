import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../components/Tile';

export function AgendaTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tile
      icon="list-checks"
      title={t('agenda.title')}
      subtitle={t('agenda.tileSubtitle')}
      onPress={() => navigation.navigate('Agenda')}
    />
  );
}
