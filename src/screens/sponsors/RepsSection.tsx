import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { inviteMember, type Member, removeMember, useMembers } from '../../api/members';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { confirmAction } from '../../components/confirmation';
import { FormSheet } from '../../components/form/FormSheet';
import { buildEmailRule } from '../../components/form/rules';
import { FormTextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { IconWell } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Section } from '../../components/Section';
import { SkeletonRows } from '../../components/Skeleton';
import { showToast } from '../../components/toast';
import { useAction } from '../../hooks/useAction';
import { useEvent } from '../../navigation/EventContext';
import { useIsOnline } from '../../stores/network';

export function RepsSection({ sponsorId }: { sponsorId: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useMembers(useEvent().id);
  const [isInviting, setIsInviting] = useState(false);
  return (
    <Section title={t('sponsors.reps')} description={t('sponsors.repsDescription')}>
      <QueryView query={query} layout="section" skeleton={<SkeletonRows count={2} />}>
        {members => (
          <Card isList>
            {members
              .filter(member => member.sponsorId === sponsorId)
              .map(rep => (
                <RepRow key={rep.id} rep={rep} />
              ))}
            <ListRow
              title={t('sponsors.inviteRep')}
              leading={<IconWell name="user-plus" />}
              isDisabled={!isOnline}
              isLast
              onPress={() => setIsInviting(true)}
            />
          </Card>
        )}
      </QueryView>
      {isInviting && <InvitationSheet sponsorId={sponsorId} onClose={() => setIsInviting(false)} />}
    </Section>
  );
}

function RepRow({ rep }: { rep: Member }) {
  const { t } = useTranslation();
  const event = useEvent();
  const isOnline = useIsOnline();
  const name = rep.displayName || rep.email;

  const removal = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('sponsors.removeRepTitle', { name }),
      message: t('sponsors.removeRepMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeMember(event.id, rep.id);
    }
  });

  return (
    <ListRow
      title={name}
      subtitle={rep.displayName && rep.email}
      leading={<Avatar name={name} />}
      trailing={
        <IconButton
          icon="user-minus"
          variant="plain"
          label={t('sponsors.removeRep', { name })}
          isDisabled={!isOnline}
          onPress={removal.run}
        />
      }
    />
  );
}

function InvitationSheet({ sponsorId, onClose }: { sponsorId: string; onClose(): void }) {
  const { t } = useTranslation();
  const event = useEvent();
  const form = useForm({
    initialValues: { email: '' },
    schema: object({ email: buildEmailRule().required(t('sponsors.repEmailRequired')) }),
    onSubmit: async ({ email }) => {
      await inviteMember(event.id, { email, role: 'sponsor_rep', sponsorId });
      onClose();
      showToast(t('sponsors.invitationSent', { email }));
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('sponsors.inviteRep')}
      submitLabel={t('sponsors.sendInvitation')}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="email"
        kind="email"
        icon="mail"
        label={t('sponsors.repEmail')}
      />
    </FormSheet>
  );
}
