import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../components/Tile';

export function ReportsTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tile
      icon="chart-line"
      title={t('reports.title')}
      subtitle={t('reports.tileSubtitle')}
      onPress={() => navigation.navigate('Reports')}
    />
  );
}
