import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createSponsor, type Sponsor, useSponsors } from '../../api/sponsors';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useEvent } from '../../navigation/EventContext';
import type { EventScreenProps } from '../../navigation/types';
import { useIsOnline } from '../../stores/network';
import { SponsorFormSheet } from './SponsorFormSheet';

const DELIVERY_TONES = { sending: 'info', sent: 'success', failed: 'danger' } as const;

export function SponsorsScreen({ navigation }: EventScreenProps<'Sponsors'>) {
  const { t } = useTranslation();
  const event = useEvent();
  const isOnline = useIsOnline();
  const query = useSponsors(event.id);
  const [isAdding, setIsAdding] = useState(false);

  function openSponsor({ id }: Sponsor): void {
    navigation.navigate('Sponsor', { sponsorId: id });
  }

  return (
    <Screen
      title={t('sponsors.title')}
      offlineMessage={t('sponsors.offline')}
      onRefresh={query.refetch}
      footer={
        <Button
          label={t('sponsors.add')}
          icon="plus"
          isDisabled={!isOnline}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <QueryView query={query}>
        {sponsors =>
          sponsors.length === 0 ? (
            <EmptyState
              icon="handshake"
              title={t('sponsors.emptyTitle')}
              message={t('sponsors.emptyMessage')}
            />
          ) : (
            <>
              <Card isList>
                {sponsors.map((sponsor, index) => (
                  <ListRow
                    key={sponsor.id}
                    title={sponsor.name}
                    subtitle={t('sponsors.leadCount', { count: sponsor.leadCount })}
                    leading={<Avatar name={sponsor.name} />}
                    trailing={
                      sponsor.deliveryStatus ? (
                        <Chip
                          tone={DELIVERY_TONES[sponsor.deliveryStatus]}
                          label={t(`sponsors.deliveryStatus.${sponsor.deliveryStatus}`)}
                        />
                      ) : undefined
                    }
                    isLast={index === sponsors.length - 1}
                    onPress={() => openSponsor(sponsor)}
                  />
                ))}
              </Card>
              <Banner tone="accent" icon="mail" message={t('sponsors.automaticDelivery')} />
            </>
          )
        }
      </QueryView>
      {isAdding && (
        <SponsorFormSheet
          onSave={fields => createSponsor(event.id, fields).then(openSponsor)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
