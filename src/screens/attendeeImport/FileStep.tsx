import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { v4 as generateUuid } from 'uuid';
import { useAdapters } from '../../adapters/AdaptersContext';
import {
  type ImportFile,
  type ImportResult,
  MAX_IMPORT_BYTES,
  previewImport,
} from '../../api/imports';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { IconWell } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { describeError } from '../../i18n/describeError';
import { useEvent } from '../../navigation/EventContext';
import { useIsOnline } from '../../stores/network';
import { StepIndicator } from './StepIndicator';

const SOURCES = [
  'Excel',
  'Google Sheets',
  'Eventbrite',
  'Luma',
  'Zoom',
  'pretix',
  'Mailchimp',
  'Google Forms',
  'Google Contacts',
  'Outlook',
];

export interface Upload {
  file: ImportFile;
  /** The preview with the detected mapping. */
  result: ImportResult;
}

export function FileStep({ onUploaded }: { onUploaded(upload: Upload): void }) {
  const { t } = useTranslation();
  const event = useEvent();
  const { pickFile } = useAdapters();
  const isOnline = useIsOnline();
  const [attempt, setAttempt] = useState<{ name: string; failure?: string } | null>(null);
  const isReading = attempt !== null && !attempt.failure;

  const chooseFile = useAction(async () => {
    const pickedFile = await pickFile('csv');
    if (!pickedFile) {
      return;
    }
    const { name, byteCount } = pickedFile;
    if ((byteCount ?? 0) > MAX_IMPORT_BYTES) {
      return setAttempt({ name, failure: t('errors.import_too_large') });
    }
    setAttempt({ name });
    try {
      const file = { id: generateUuid(), name, contentBase64: await pickedFile.readBase64() };
      onUploaded({ file, result: await previewImport(event.id, file) });
    } catch (error) {
      setAttempt({ name, failure: describeError(error) });
    }
  });

  return (
    <Screen
      title={t('attendeeImport.title')}
      offlineMessage={t('attendeeImport.offline')}
      footer={
        <Button
          label={t(attempt?.failure ? 'attendeeImport.chooseAnother' : 'attendeeImport.choose')}
          icon="folder-open"
          isLoading={isReading}
          isDisabled={!isOnline}
          onPress={chooseFile.run}
        />
      }
    >
      <StepIndicator step="file" />
      {attempt?.failure && (
        <Banner
          icon="file-x"
          tone="danger"
          title={t('attendeeImport.refusedTitle', { name: attempt.name })}
          message={attempt.failure}
        />
      )}
      <Touchable disabled={!isOnline} onPress={() => chooseFile.run()} style={styles.target}>
        <View style={styles.targetIcon}>
          {isReading ? (
            <ActivityIndicator size={32} />
          ) : (
            <IconWell name="file-up" tone="light" size={56} />
          )}
        </View>
        <Text variant="header" align="center">
          {isReading ? t('attendeeImport.reading', attempt) : t('attendeeImport.pickTitle')}
        </Text>
        <Text variant="detail" color={colors.textSecondary} align="center">
          {t('attendeeImport.limits')}
        </Text>
      </Touchable>
      <Card isList>
        <ListRow
          title={t('attendeeImport.needsTitle')}
          subtitle={t('attendeeImport.needsMessage')}
          leading={<IconWell name="contact" />}
        />
        <ListRow
          title={t('attendeeImport.safeTitle')}
          subtitle={t('attendeeImport.safeMessage')}
          leading={<IconWell name="list-checks" />}
          isLast
        />
      </Card>
      <Section title={t('attendeeImport.sourcesTitle')}>
        <View style={styles.sources}>
          {SOURCES.map(source => (
            <Chip key={source} label={source} />
          ))}
        </View>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: spacing.card,
    paddingVertical: 28,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: radii.dialog,
    backgroundColor: colors.accentWell,
  },
  targetIcon: { justifyContent: 'center', height: 56, marginBottom: 8 },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
