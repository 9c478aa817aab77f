import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../components/Tile';
import { useEventPhase } from './useEventPhase';

export function ReportsTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phase = useEventPhase();
  return (
    <Tile
      icon="chart-line"
      title={t('reports.title')}
      subtitle={t(`reports.tileSubtitle.${phase}`)}
      onPress={() => navigation.navigate('Reports')}
    />
  );
}
