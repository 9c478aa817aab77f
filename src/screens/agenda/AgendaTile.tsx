import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { useAgenda } from '../../api/agenda';
import { Tile } from '../../components/Tile';
import { useEvent } from '../../navigation/EventContext';

export function AgendaTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAgenda(useEvent().id).data?.sessions.length;
  return (
    <Tile
      icon="list-checks"
      title={t('agenda.title')}
      subtitle={count ? t('agenda.sessionCount', { count }) : t('agenda.tileSubtitle')}
      onPress={() => navigation.navigate('Agenda')}
    />
  );
}
