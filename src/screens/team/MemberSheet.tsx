import React from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { changeMemberRole, type Member, removeMember } from '../../api/members';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { confirmAction } from '../../components/confirmation';
import { useForm } from '../../components/form/useForm';
import { IconWell } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { colors } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useEvent } from '../../navigation/EventContext';
import { useUser } from '../../navigation/UserContext';
import { useIsOnline } from '../../stores/network';
import { ActivityChip, describeSync, getMemberName } from './MemberRow';
import { buildRoleRules, convertToRoleRequest, RoleFields, type RoleValues } from './RoleFields';

interface MemberSheetProps {
  member: Member;
  onClose(): void;
}

export function MemberSheet({ member, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const isCreator = member.userId === useEvent().ownerId;
  const isSelf = member.userId === useUser().id;
  const isOnline = useIsOnline();
  const syncTimes = member.deviceSyncTimes;
  const isEditable = isOnline && !isCreator && !isSelf;
  const selfNote = isSelf ? t('team.selfNote') : t('team.offline');

  return (
    <Sheet title={getMemberName(member)} onClose={onClose}>
      <Card isList>
        <ListRow
          title={member.email}
          subtitle={syncTimes.length === 0 ? t('team.neverSynced') : null}
          leading={<IconWell name="mail" />}
          isLast={syncTimes.length === 0}
        />
        {syncTimes.map((syncedAt, index) => (
          <ListRow
            key={index}
            title={t('team.phone', { number: index + 1 })}
            subtitle={describeSync(syncedAt)}
            leading={<IconWell name="smartphone" />}
            trailing={<ActivityChip syncedAt={syncedAt} />}
            isLast={index === syncTimes.length - 1}
          />
        ))}
      </Card>
      {isEditable ? (
        <MemberEditor member={member} onClose={onClose} />
      ) : (
        <Text variant="detail" color={colors.textSecondary}>
          {isCreator ? t('team.creatorNote') : selfNote}
        </Text>
      )}
    </Sheet>
  );
}

function MemberEditor({ member, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const event = useEvent();
  const name = getMemberName(member);

  const form = useForm<RoleValues>({
    initialValues: { role: member.role, sponsorId: member.sponsorId ?? '' },
    schema: object(buildRoleRules()),
    onSubmit: async values => {
      await changeMemberRole(event.id, member.id, convertToRoleRequest(values));
      onClose();
      showToast(t('team.roleChanged'));
    },
  });

  const remove = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('team.removeTitle', { name }),
      message: t('team.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeMember(event.id, member.id);
      onClose();
      showToast(t('team.removed', { name }));
    }
  });

  return (
    <>
      <RoleFields form={form} />
      <Button
        label={t('team.saveRole')}
        isLoading={form.isSubmitting}
        isDisabled={!form.dirty}
        onPress={form.submitForm}
      />
      <Button
        label={t('team.remove')}
        variant="dangerText"
        isLoading={remove.isRunning}
        onPress={remove.run}
      />
    </>
  );
}
