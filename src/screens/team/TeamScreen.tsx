import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Member, useMembers } from '../../api/members';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { ALL_ROLES } from '../../domain/events';
import { useEvent } from '../../navigation/EventContext';
import { useIsOnline } from '../../stores/network';
import { InvitationSheet } from './InvitationSheet';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';

export function TeamScreen() {
  const { t } = useTranslation();
  const membersQuery = useMembers(useEvent().id);
  const isOnline = useIsOnline();
  const [isInviting, setIsInviting] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMember = membersQuery.data?.find(({ id }) => id === selectedId);

  return (
    <Screen
      title={t('team.title')}
      offlineMessage={t('team.offline')}
      onRefresh={membersQuery.refetch}
      footer={
        <Button
          label={t('team.invite')}
          icon="user-plus"
          isDisabled={!isOnline}
          onPress={() => setIsInviting(true)}
        />
      }
    >
      <QueryView query={membersQuery}>
        {members => <MemberList members={members} onSelect={setSelectedId} />}
      </QueryView>
      {isInviting && <InvitationSheet onClose={() => setIsInviting(false)} />}
      {selectedMember && (
        <MemberSheet member={selectedMember} onClose={() => setSelectedId(null)} />
      )}
    </Screen>
  );
}

function MemberList({ members, onSelect }: { members: Member[]; onSelect(id: string): void }) {
  const { t } = useTranslation();
  const groups = ALL_ROLES.map(role => ({
    role,
    roleMembers: members.filter(member => member.role === role),
  })).filter(({ roleMembers }) => roleMembers.length > 0);
  return (
    <>
      {groups.map(({ role, roleMembers }) => (
        <Section key={role} title={t(`team.groups.${role}`)}>
          <Card isList>
            {roleMembers.map((member, index) => (
              <MemberRow
                key={member.id}
                member={member}
                isLast={index === roleMembers.length - 1}
                onPress={() => onSelect(member.id)}
              />
            ))}
          </Card>
        </Section>
      ))}
      {members.length === 1 && (
        <EmptyState icon="users" title={t('team.emptyTitle')} message={t('team.emptyMessage')} />
      )}
    </>
  );
}
