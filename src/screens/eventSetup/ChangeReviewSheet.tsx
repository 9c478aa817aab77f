import { t } from 'i18next';
import React, { useState } from 'react';
import { View } from 'react-native';
import type { EventChanges } from '../../api/events';
import type { Attendee, Event, TicketType } from '../../api/types';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/ChoiceChips';
import { FieldFrame } from '../../components/form/FieldFrame';
import { SwitchRow } from '../../components/form/SwitchRow';
import { IconWell } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { colors } from '../../constants/theme';
import { getFullName } from '../../domain/attendees';
import { useAction } from '../../hooks/useAction';
import { joinDetails } from '../../i18n/formatText';
import { formatEventSchedule } from '../../i18n/formatTime';
import { type ChangeImpact, countOverflow, type TicketMoves } from './changeImpact';

const MAX_LISTED_NAMES = 3;

interface ChangeReviewSheetProps {
  impact: ChangeImpact;
  onSave(changes: EventChanges): Promise<void>;
  onClose(): void;
}

/** Shows who an edit affects, and asks for their new ticket types and whether to tell them. */
export function ChangeReviewSheet({ impact, onSave, onClose }: ChangeReviewSheetProps) {
  const { changes, changedEvent, displacedGroups, canNotify } = impact;
  const [notifyAttendees, setNotifyAttendees] = useState(canNotify);
  const [moves, setMoves] = useState<TicketMoves>(() =>
    Object.fromEntries(displacedGroups.map(group => [group.ticketType.id, group.suggestedTypeId])),
  );
  const overflowCount = countOverflow(impact, moves);
  const save = useAction(() => {
    const ticketMoves = Object.entries(moves).map(([fromId, toId]) => ({ fromId, toId }));
    return onSave({ ...changes, ticketMoves, notifyAttendees });
  });

  return (
    <Sheet
      title={t('eventSetup.review.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('eventSetup.review.confirm')}
          isLoading={save.isRunning}
          onPress={save.run}
        />
      }
    >
      {displacedGroups.map(({ ticketType, attendees }) => (
        <Card key={ticketType.id}>
          <View>
            <Text variant="bodyStrong">
              {t('eventSetup.review.holders', { count: attendees.length, name: ticketType.name })}
            </Text>
            <Text variant="detail" color={colors.textSecondary}>
              {describePeople(attendees)}
            </Text>
          </View>
          <FieldFrame label={t('eventSetup.review.moveTo')}>
            <ChoiceChips
              label={t('eventSetup.review.moveLabel', { name: ticketType.name })}
              options={changedEvent.ticketTypes.map(type => ({
                value: type.id,
                label: describeTicketType(changedEvent, type),
              }))}
              value={moves[ticketType.id] ?? ''}
              onChange={toId => setMoves({ ...moves, [ticketType.id]: toId })}
            />
          </FieldFrame>
        </Card>
      ))}
      {displacedGroups.length > 0 && (
        <Text variant="detail" color={colors.textSecondary}>
          {t('eventSetup.review.moveTerms')}
        </Text>
      )}
      {overflowCount > 0 && (
        <Banner icon="users" message={t('eventSetup.review.overflow', { count: overflowCount })} />
      )}
      {canNotify && (
        <Card isList>
          <ListRow
            leading={<IconWell name="calendar-clock" />}
            title={formatEventSchedule(changedEvent)}
            subtitle={joinDetails(
              t(`common.format.${changedEvent.format}`),
              changedEvent.venueName,
            )}
          />
          <SwitchRow
            icon="send"
            label={t('eventSetup.review.notify')}
            description={t('eventSetup.review.notifyHint')}
            value={notifyAttendees}
            isLast
            onChange={setNotifyAttendees}
          />
        </Card>
      )}
    </Sheet>
  );
}

function describePeople(attendees: Attendee[]): string {
  const names = attendees.slice(0, MAX_LISTED_NAMES).map(getFullName).join(', ');
  const otherCount = attendees.length - MAX_LISTED_NAMES;
  return otherCount > 0 ? t('eventSetup.review.andMore', { names, count: otherCount }) : names;
}

function describeTicketType(event: Event, { name, attendanceMode }: TicketType): string {
  const mode = t(`common.mode.${attendanceMode}`);
  return joinDetails(name, event.format === 'hybrid' && mode !== name && mode);
}
