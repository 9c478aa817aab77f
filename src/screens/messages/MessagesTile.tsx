import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../components/Tile';

export function MessagesTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tile
      icon="send"
      title={t('messages.title')}
      subtitle={t('messages.tileSubtitle')}
      onPress={() => navigation.navigate('Messages')}
    />
  );
}
