import React from 'react';
import { useTranslation } from 'react-i18next';
import { type CrmStatus, useCrmStatus } from '../../api/crm';
import { updateEvent } from '../../api/events';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SwitchRow } from '../../components/form/SwitchRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SkeletonCards } from '../../components/Skeleton';
import { useAction } from '../../hooks/useAction';
import { useEvent } from '../../navigation/EventContext';
import { useIsOnline } from '../../stores/network';
import { CrmDeliveryRow } from './CrmDeliveryRow';
import { CrmSummary } from './CrmSummary';

const SKELETON_HEIGHTS = [84, 150, 240];

export function CrmScreen() {
  const { t } = useTranslation();
  const statusQuery = useCrmStatus(useEvent().id);
  return (
    <Screen
      title={t('crm.title')}
      offlineMessage={t('crm.offline')}
      onRefresh={statusQuery.refetch}
    >
      <QueryView query={statusQuery} skeleton={<SkeletonCards heights={SKELETON_HEIGHTS} />}>
        {status =>
          status.isConfigured ? (
            <CrmSync status={status} />
          ) : (
            <EmptyState
              icon="unplug"
              title={t('crm.unconfiguredTitle')}
              message={t('crm.unconfiguredMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function CrmSync({ status }: { status: CrmStatus }) {
  const { t } = useTranslation();
  const event = useEvent();
  const isOnline = useIsOnline();
  const setEnabled = useAction((crmSyncEnabled: boolean) =>
    updateEvent(event.id, { crmSyncEnabled }),
  );
  const { deliveries } = status;

  return (
    <>
      <Card isList>
        <SwitchRow
          icon="refresh-cw"
          label={t('crm.switchLabel')}
          description={t('crm.switchDescription')}
          value={event.crmSyncEnabled}
          onChange={setEnabled.run}
          isDisabled={!isOnline || setEnabled.isRunning}
          isLast
        />
      </Card>
      {event.crmSyncEnabled || deliveries.length > 0 ? (
        <CrmSummary status={status} />
      ) : (
        <EmptyState icon="contact" title={t('crm.offTitle')} message={t('crm.offMessage')} />
      )}
      {deliveries.length > 0 && (
        <Section title={t('crm.deliveries')}>
          <Card isList>
            {deliveries.map((delivery, index) => (
              <CrmDeliveryRow
                key={delivery.id}
                delivery={delivery}
                isLast={index === deliveries.length - 1}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
