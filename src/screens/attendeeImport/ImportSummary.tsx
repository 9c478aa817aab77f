import { StackActions, useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportOptions, ImportResult } from '../../api/imports';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useEvent } from '../../navigation/EventContext';
import { SaveSkippedButton } from './SaveSkippedButton';

export interface ImportOutcome {
  result: ImportResult;
  options: Required<ImportOptions>;
}

export function ImportSummary({ outcome: { result, options } }: { outcome: ImportOutcome }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDraft = useEvent().status === 'draft';
  const { createdCount, overCapacityCount, skippedFile } = result;
  const skippedCount = result.rowCount - createdCount;
  const sendingText = options.sendInvitations
    ? t(`attendeeImport.${isDraft ? 'willSend' : 'sending'}.${options.status}`)
    : t('attendeeImport.nothingSent');
  const sentences = [
    createdCount > 0 ? sendingText : t('attendeeImport.alreadyImported'),
    skippedCount > 0 && t('attendeeImport.skippedCount', { count: skippedCount }),
  ];

  return (
    <Screen
      title={t('attendeeImport.title')}
      offlineMessage={null}
      footer={
        <Button
          label={t('attendeeImport.viewAttendees')}
          onPress={() => navigation.dispatch(StackActions.popTo('Attendees'))}
        />
      }
    >
      <EmptyState
        icon="user-check"
        title={t('attendeeImport.importedCount', { count: createdCount })}
        message={sentences.filter(Boolean).join(' ')}
      >
        {options.status === 'registered' && overCapacityCount > 0 && (
          <Banner
            icon="triangle-alert"
            message={t('attendeeImport.invitedInstead', { count: overCapacityCount })}
          />
        )}
        {skippedFile && <SaveSkippedButton file={skippedFile} />}
      </EmptyState>
    </Screen>
  );
}
