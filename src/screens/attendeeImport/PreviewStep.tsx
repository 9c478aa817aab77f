import { FlashList } from '@shopify/flash-list';
import React, { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ImportFile, ImportMapping, ImportResult, ImportRow } from '../../api/imports';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useIsOnline } from '../../stores/network';
import { ConfirmSheet } from './ConfirmSheet';
import { FileCard } from './FileCard';
import type { ImportOutcome } from './ImportSummary';
import { countMatchedColumns } from './mapping';
import { OutcomeTabs, type RowOutcome } from './OutcomeTabs';
import { PreviewRow } from './PreviewRow';
import { SaveSkippedButton } from './SaveSkippedButton';
import { StepIndicator } from './StepIndicator';

/** FlashList would otherwise follow the first visible row when a tab replaces the rows. */
const SCROLL_ANCHORING = { disabled: true };

interface PreviewStepProps {
  file: ImportFile;
  result: ImportResult;
  mapping: ImportMapping;
  onChangeFile(): void;
  onImported(outcome: ImportOutcome): void;
}

export function PreviewStep({ onChangeFile, ...props }: PreviewStepProps) {
  const { file, result } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [outcome, setOutcome] = useState(() => getInitialOutcome(result));
  const [isConfirming, setIsConfirming] = useState(false);
  const rows = useMemo(() => result.rows.filter(row => row.outcome === outcome), [result, outcome]);
  const count = result.validCount;

  const header = (
    <View style={styles.header}>
      <StepIndicator step="preview" />
      <FileCard
        name={file.name}
        rowCount={result.rowCount}
        matchedColumnCount={countMatchedColumns(result.columns)}
        onChange={onChangeFile}
      />
      <OutcomeTabs result={result} value={outcome} onChange={setOutcome} />
      {result.overCapacityCount > 0 && (
        <Banner
          icon="triangle-alert"
          message={t('attendeeImport.overCapacity', { count: result.overCapacityCount })}
        />
      )}
      <View>
        <Text variant="header" role="heading">
          {rows.length > 0
            ? t(`attendeeImport.listTitle.${outcome}`)
            : t(`attendeeImport.emptyList.${outcome}`)}
        </Text>
        {outcome !== 'valid' && rows.length > 0 && result.skippedFile && (
          <SaveSkippedButton file={result.skippedFile} style={styles.saveButton} />
        )}
      </View>
    </View>
  );

  return (
    <Screen
      title={t('attendeeImport.title')}
      offlineMessage={t('attendeeImport.offline')}
      isScrollable={false}
      footer={
        <Button
          label={t('attendeeImport.importCount', { count })}
          isDisabled={count === 0 || !isOnline}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <FlashList
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={styles.list}
      />
      {isConfirming && <ConfirmSheet {...props} onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}

/** The valid rows come first, because garbled names must be seen before they are created. */
function getInitialOutcome({ validCount, invalidCount }: ImportResult): RowOutcome {
  if (validCount > 0) {
    return 'valid';
  }
  return invalidCount > 0 ? 'invalid' : 'duplicate';
}

function getRowKey(row: ImportRow): string {
  return String(row.number);
}

function renderRow({ item }: { item: ImportRow }) {
  return <PreviewRow row={item} />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.grid + 2 },
  saveButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});
