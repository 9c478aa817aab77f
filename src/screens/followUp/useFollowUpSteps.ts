import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useContent } from '../../api/content';
import { type Message, useMessages } from '../../api/messages';
import { type Sponsor, useSponsors } from '../../api/sponsors';
import type { IconName } from '../../components/Icon';
import { formatDayAndTime } from '../../i18n/formatTime';
import { useEvent } from '../../navigation/EventContext';

interface StepStatus {
  isDone: boolean;
  detail: string;
}

export interface FollowUpStep extends StepStatus {
  icon: IconName;
  title: string;
  onPress(): void;
}

/**
 * Returns the steps that apply to the event. A step is done once its message is sent or scheduled,
 * which is unknown until `isLoaded`.
 */
export function useFollowUpSteps(): { steps: FollowUpStep[]; isLoaded: boolean } {
  const navigation = useNavigation();
  const event = useEvent();
  const messages = useMessages(event.id, { isLive: true }).data;
  const content = useContent(event.id).data;
  const sponsors = useSponsors(event.id).data ?? [];
  const itemCount = content?.items.length ?? 0;

  function getStatus(template: Message['template'], hint: string): StepStatus {
    const matches = messages?.filter(message => message.template === template) ?? [];
    return getMessageStatus(matches, event.timeZone) ?? { isDone: false, detail: hint };
  }

  const contentHint =
    itemCount > 0
      ? t('followUp.steps.contentReady', { count: itemCount })
      : t('followUp.steps.contentHint');
  const thankYouStatus = getStatus('thank_you', t('followUp.steps.thankYouHint'));
  const steps: (FollowUpStep | false)[] = [
    {
      icon: 'heart',
      title: t('followUp.steps.thankYou'),
      ...thankYouStatus,
      onPress: () =>
        thankYouStatus.isDone
          ? navigation.navigate('Messages')
          : navigation.navigate('MessageComposer', { template: 'thank_you' }),
    },
    {
      icon: 'message-square-heart',
      title: t('followUp.steps.survey'),
      ...getStatus('survey', t('followUp.steps.surveyHint')),
      onPress: () => navigation.navigate('Survey'),
    },
    {
      icon: 'presentation',
      title: t('followUp.steps.content'),
      ...getStatus('content', contentHint),
      onPress: () => navigation.navigate('Content'),
    },
    content?.certificate.isEnabled !== false && {
      icon: 'award',
      title: t('followUp.steps.certificates'),
      ...getStatus('certificate', t('followUp.steps.certificatesHint')),
      onPress: () => navigation.navigate('Certificate'),
    },
    sponsors.some(sponsor => sponsor.leadCount > 0) && {
      icon: 'handshake',
      title: t('followUp.steps.leads'),
      ...getLeadStatus(sponsors),
      onPress: () => navigation.navigate('Sponsors'),
    },
  ];
  return { steps: steps.filter(step => step !== false), isLoaded: messages !== undefined };
}

function getMessageStatus(messages: Message[], timeZone: string): StepStatus | null {
  const sentCount = messages.reduce((sum, message) => sum + message.sentCount, 0);
  const scheduledMessage = messages.find(({ status }) => status === 'scheduled');
  if (messages.some(({ status }) => status === 'sending')) {
    return { isDone: true, detail: t('followUp.steps.sending') };
  }
  if (sentCount > 0) {
    return { isDone: true, detail: t('followUp.steps.sent', { count: sentCount }) };
  }
  if (scheduledMessage) {
    const time = formatDayAndTime(scheduledMessage.scheduledAt, timeZone);
    return { isDone: true, detail: t('followUp.steps.scheduled', { time }) };
  }
  const hasFailed = messages.some(({ status }) => status === 'failed');
  return hasFailed ? { isDone: false, detail: t('followUp.steps.failed') } : null;
}

function getLeadStatus(sponsors: Sponsor[]): StepStatus {
  const leadCount = sponsors.reduce((sum, sponsor) => sum + sponsor.leadCount, 0);
  const pendingCount = sponsors.reduce((sum, sponsor) => sum + sponsor.undeliveredCount, 0);
  return pendingCount > 0
    ? { isDone: false, detail: t('followUp.steps.leadsPending', { count: pendingCount }) }
    : { isDone: true, detail: t('followUp.steps.leadsDelivered', { count: leadCount }) };
}
