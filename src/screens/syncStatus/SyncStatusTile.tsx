import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../components/Tile';

export function SyncStatusTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tile
      icon="refresh-cw"
      title={t('syncStatus.title')}
      subtitle={t('syncStatus.tileSubtitle')}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
