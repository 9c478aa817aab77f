import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshMembers } from '../../api/members';
import {
  deleteSponsor,
  deliverLeads,
  type Sponsor,
  updateSponsor,
  useSponsors,
} from '../../api/sponsors';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { confirmAction } from '../../components/confirmation';
import { EmptyState } from '../../components/EmptyState';
import { Grid } from '../../components/Grid';
import { IconWell } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { StatCard } from '../../components/StatCard';
import { showToast } from '../../components/toast';
import { useAction } from '../../hooks/useAction';
import { formatCount } from '../../i18n/formatNumber';
import { formatRecentTime } from '../../i18n/formatTime';
import { useEvent } from '../../navigation/EventContext';
import type { EventScreenProps } from '../../navigation/types';
import { useIsOnline } from '../../stores/network';
import { RepsSection } from './RepsSection';
import { SponsorFormSheet } from './SponsorFormSheet';

export function SponsorScreen({ route, navigation }: EventScreenProps<'Sponsor'>) {
  const { t } = useTranslation();
  const query = useSponsors(useEvent().id);
  const sponsor = query.data?.find(({ id }) => id === route.params.sponsorId);
  return sponsor ? (
    <SponsorDetails sponsor={sponsor} onRefresh={query.refetch} onDeleted={navigation.goBack} />
  ) : (
    <Screen title="">
      <EmptyState
        icon="handshake"
        title={t('sponsors.goneTitle')}
        message={t('sponsors.goneMessage')}
      />
    </Screen>
  );
}

interface SponsorDetailsProps {
  sponsor: Sponsor;
  onRefresh(): Promise<unknown>;
  onDeleted(): void;
}

function SponsorDetails({ sponsor, onRefresh, onDeleted }: SponsorDetailsProps) {
  const { t } = useTranslation();
  const event = useEvent();
  const isOnline = useIsOnline();
  const [isEditing, setIsEditing] = useState(false);

  const delivery = useAction(async () => {
    await deliverLeads(event.id, sponsor.id);
    showToast(t('sponsors.sendQueued', { email: sponsor.contactEmail }));
  });

  const deletion = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('sponsors.deleteTitle', { name: sponsor.name }),
      message: t('sponsors.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteSponsor(event.id, sponsor.id);
      onDeleted();
      await refreshMembers(event.id);
    }
  });

  return (
    <Screen
      title={sponsor.name}
      offlineMessage={t('sponsors.offline')}
      onRefresh={onRefresh}
      headerAction={
        <IconButton
          icon="pencil"
          label={t('sponsors.edit')}
          isDisabled={!isOnline}
          onPress={() => setIsEditing(true)}
        />
      }
      footer={
        <Button
          label={t('sponsors.sendNow')}
          icon="send"
          isDisabled={!isOnline || sponsor.leadCount === 0}
          isLoading={delivery.isRunning || sponsor.deliveryStatus === 'sending'}
          onPress={delivery.run}
        />
      }
    >
      {sponsor.deliveryStatus === 'failed' && (
        <Banner tone="danger" icon="mail-x" message={t('sponsors.deliveryFailed')} />
      )}
      <Grid maxColumnCount={2}>
        <StatCard label={t('sponsors.leads')} value={formatCount(sponsor.leadCount)} />
        <StatCard label={t('sponsors.notSent')} value={formatCount(sponsor.undeliveredCount)} />
      </Grid>
      <Card isList>
        <ListRow
          title={sponsor.contactEmail}
          subtitle={
            sponsor.deliveredAt
              ? t('sponsors.sentAt', {
                  time: formatRecentTime(sponsor.deliveredAt, event.timeZone),
                })
              : t('sponsors.contactEmailHint')
          }
          leading={<IconWell name="mail" />}
          isLast
        />
      </Card>
      <RepsSection sponsorId={sponsor.id} />
      <Button
        label={t('sponsors.delete')}
        icon="trash-2"
        variant="dangerText"
        isDisabled={!isOnline}
        onPress={deletion.run}
      />
      {isEditing && (
        <SponsorFormSheet
          sponsor={sponsor}
          onSave={fields => updateSponsor(event.id, sponsor.id, fields)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}
