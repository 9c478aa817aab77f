import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  type Automation,
  type MessagingSettings,
  switchAutomation,
  useMessagingSettings,
} from '../../api/messages';
import type { Schemas } from '../../api/types';
import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/form/SwitchRow';
import { ProgressBar } from '../../components/ProgressBar';
import { QueryView } from '../../components/QueryView';
import { Section } from '../../components/Section';
import { SkeletonCards } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { formatRecentTime } from '../../i18n/formatTime';
import { useEvent } from '../../navigation/EventContext';
import { useIsOnline } from '../../stores/network';
import { formatSendTime } from './describeMessage';

type AutomationState = Schemas['AutomationState'];

const GROUPS = ['invitation', 'dayBefore', 'startingSoon'] as const;
type Group = (typeof GROUPS)[number];

const AUTOMATIONS = {
  invitation: { group: 'invitation', icon: 'user-plus' },
  day_before_email: { group: 'dayBefore', icon: 'mail' },
  day_before_sms: { group: 'dayBefore', icon: 'message-square' },
  starting_soon_email: { group: 'startingSoon', icon: 'mail' },
  starting_soon_sms: { group: 'startingSoon', icon: 'message-square' },
} as const satisfies Record<Automation, { group: Group; icon: string }>;

export function Automations() {
  const query = useMessagingSettings(useEvent().id);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <QueryView query={query} skeleton={<SkeletonCards heights={[120, 180, 120]} />}>
        {settings => (
          <>
            {GROUPS.map(group => (
              <AutomationGroup key={group} group={group} settings={settings} />
            ))}
            <DailyLimit usage={settings.dailyUsage} />
          </>
        )}
      </QueryView>
    </ScrollView>
  );
}

function AutomationGroup({ group, settings }: { group: Group; settings: MessagingSettings }) {
  const { t } = useTranslation();
  const event = useEvent();
  const now = useNow();
  const states = settings.automations.filter(item => AUTOMATIONS[item.automation].group === group);

  function describeGroup(dueAt: string | null | undefined): string | undefined {
    if (!dueAt) {
      return t(
        `messages.automations.${settings.isSmsAvailable ? 'invitationDescription' : 'invitationEmailDescription'}`,
      );
    }
    const time = formatSendTime(dueAt, event);
    if (Date.parse(dueAt) < now) {
      return t('messages.automations.passed', { time });
    }
    return group === 'dayBefore'
      ? t(`messages.automations.dayBeforeDescription.${event.format}`, { time })
      : t('messages.automations.startingSoonDescription', { time });
  }

  return states.length === 0 ? null : (
    <Section
      title={t(`messages.automations.${group}Title`)}
      description={describeGroup(states[0]?.dueAt)}
    >
      <Card isList>
        {states.map((state, index) => (
          <AutomationRow
            key={state.automation}
            state={state}
            isLast={index === states.length - 1}
          />
        ))}
      </Card>
    </Section>
  );
}

function AutomationRow({ state, isLast }: { state: AutomationState; isLast: boolean }) {
  const { t } = useTranslation();
  const { id: eventId } = useEvent();
  const { automation } = state;
  const change = useAction((isEnabled: boolean) =>
    switchAutomation(eventId, { automation, isEnabled }),
  );
  return (
    <SwitchRow
      label={t(`messages.automations.${automation}`)}
      icon={AUTOMATIONS[automation].icon}
      value={state.isEnabled}
      onChange={change.run}
      isDisabled={!useIsOnline() || change.isRunning}
      isLast={isLast}
    />
  );
}

function DailyLimit({ usage }: { usage: Schemas['DailyUsage'] }) {
  const { t } = useTranslation();
  const { sendCount, limit, bulkLimit, resetsAt } = usage;
  return (
    <Section title={t('messages.automations.limitTitle')}>
      <Card>
        <Text variant="bodyStrong">
          {t('messages.automations.limitUsage', { sendCount, limit })}
        </Text>
        <ProgressBar value={sendCount} total={limit} />
        <Text variant="detail" color={colors.textSecondary}>
          {t('messages.automations.limitDescription', {
            bulkLimit,
            time: formatRecentTime(resetsAt),
          })}
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.grid,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
  },
});
