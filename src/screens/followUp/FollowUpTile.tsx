import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../components/Tile';

export function FollowUpTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tile
      icon="message-square-heart"
      title={t('followUp.title')}
      subtitle={t('followUp.tileSubtitle')}
      onPress={() => navigation.navigate('FollowUp')}
    />
  );
}
