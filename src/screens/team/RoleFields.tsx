import { t } from 'i18next';
import React from 'react';
import { string } from 'yup';
import { useSponsors } from '../../api/sponsors';
import type { Role, Schemas } from '../../api/types';
import { ChoiceChips } from '../../components/ChoiceChips';
import { FieldFrame } from '../../components/form/FieldFrame';
import { type Form, getFieldError } from '../../components/form/useForm';
import { QueryView } from '../../components/QueryView';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { colors, sizes } from '../../constants/theme';
import { useEvent } from '../../navigation/EventContext';

const ROLES: Role[] = ['staff', 'sponsor_rep', 'owner'];

export interface RoleValues {
  role: Role;
  sponsorId: string;
}

export function buildRoleRules() {
  return {
    sponsorId: string().when('role', ([role], rule) =>
      role === 'sponsor_rep' ? rule.required(t('errors.sponsor_required')) : rule,
    ),
  };
}

export function convertToRoleRequest(values: RoleValues): Schemas['MemberRoleRequest'] {
  return { role: values.role, sponsorId: values.role === 'sponsor_rep' ? values.sponsorId : null };
}

export function RoleFields<Values extends RoleValues>({ form }: { form: Form<Values> }) {
  const { role, sponsorId } = form.values;
  return (
    <>
      <FieldFrame label={t('team.role')} hint={t(`team.roleHint.${role}`)}>
        <ChoiceChips
          label={t('team.role')}
          options={ROLES.map(value => ({ value, label: t(`common.role.${value}`) }))}
          value={role}
          onChange={value => form.setFieldValue('role', value)}
        />
      </FieldFrame>
      {role === 'sponsor_rep' && (
        <FieldFrame label={t('team.sponsor')} error={getFieldError(form, 'sponsorId')}>
          <SponsorChoice value={sponsorId} onChange={id => form.setFieldValue('sponsorId', id)} />
        </FieldFrame>
      )}
    </>
  );
}

function SponsorChoice({ value, onChange }: { value: string; onChange(id: string): void }) {
  return (
    <QueryView
      query={useSponsors(useEvent().id)}
      layout="section"
      skeleton={<Skeleton height={sizes.touchTarget} />}
    >
      {sponsors =>
        sponsors.length === 0 ? (
          <Text variant="detail" color={colors.textSecondary}>
            {t('team.noSponsors')}
          </Text>
        ) : (
          <ChoiceChips
            label={t('team.sponsor')}
            options={sponsors.map(({ id, name }) => ({ value: id, label: name }))}
            value={value}
            onChange={onChange}
          />
        )
      }
    </QueryView>
  );
}
