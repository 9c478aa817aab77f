import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { useMembers } from '../../api/members';
import { Tile } from '../../components/Tile';
import { useEvent } from '../../navigation/EventContext';

export function TeamTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useMembers(useEvent().id).data?.length;
  return (
    <Tile
      icon="shield-check"
      title={t('team.title')}
      subtitle={count === undefined ? t('team.tileSubtitle') : t('team.memberCount', { count })}
      onPress={() => navigation.navigate('Team')}
    />
  );
}
