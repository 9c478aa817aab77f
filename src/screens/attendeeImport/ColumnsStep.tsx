import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportColumn, ImportFile, ImportMapping, ImportResult } from '../../api/imports';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorBanner } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { joinDetails } from '../../i18n/formatText';
import { useEvent } from '../../navigation/EventContext';
import { useIsOnline } from '../../stores/network';
import { FileCard } from './FileCard';
import {
  buildColumnMapping,
  countMatchedColumns,
  findMissingRequirement,
  getColumnLetters,
  hasValues,
  listColumns,
} from './mapping';
import { MappingRow } from './MappingRow';
import { StepIndicator } from './StepIndicator';
import { TicketMapping } from './TicketMapping';

const FIELDS = [
  'first_name',
  'last_name',
  'full_name',
  'email',
  'phone',
  'company',
  'ticket_type',
  'status',
  'staff_note',
] as const;
/** With more unmatched columns than this, they are listed only on request. */
const MAX_LISTED_UNMATCHED_COUNT = 3;

interface ColumnsStepProps {
  file: ImportFile;
  result: ImportResult;
  mapping: ImportMapping;
  /** Whether the preview of an edited mapping is on its way. */
  isUpdating: boolean;
  error: Error | null;
  onRetry(): void;
  onMappingChange(mapping: ImportMapping): void;
  onChangeFile(): void;
  onContinue(): void;
}

export function ColumnsStep(props: ColumnsStepProps) {
  const { file, result, mapping, error, onMappingChange } = props;
  const { t } = useTranslation();
  const event = useEvent();
  const isOnline = useIsOnline();
  const columns = listColumns(result, mapping);
  const filledColumns = columns.filter(hasValues);
  const missingRequirement = findMissingRequirement(columns);
  const [hiddenIndexes, setHiddenIndexes] = useState(() => {
    const indexes = filledColumns.filter(({ field }) => !field).map(({ index }) => index);
    return missingRequirement || indexes.length <= MAX_LISTED_UNMATCHED_COUNT ? [] : indexes;
  });
  const listedColumns = filledColumns.filter(({ index }) => !hiddenIndexes.includes(index));
  const options = [
    ...FIELDS.map(value => ({
      value,
      label: t(`attendeeImport.field.${value}`),
      description: value === 'status' ? t('attendeeImport.statusHint') : undefined,
    })),
    { value: null, label: t('attendeeImport.skipColumn') },
  ];

  function changeField({ index }: ImportColumn, field: ImportColumn['field']): void {
    onMappingChange({ ...mapping, columnMapping: buildColumnMapping(columns, index, field) });
  }

  return (
    <Screen
      title={t('attendeeImport.title')}
      offlineMessage={t('attendeeImport.offline')}
      footer={
        <>
          {missingRequirement && (
            <Banner
              icon="info"
              message={t(`attendeeImport.missing.${missingRequirement}`)}
              isPinned
            />
          )}
          {error && <ErrorBanner error={error} onRetry={props.onRetry} isPinned />}
          <Button
            label={t('attendeeImport.previewRows', { count: result.rowCount })}
            isLoading={props.isUpdating}
            isDisabled={!isOnline || missingRequirement !== null || error !== null}
            onPress={props.onContinue}
          />
        </>
      }
    >
      <StepIndicator step="columns" />
      <FileCard
        name={file.name}
        rowCount={result.rowCount}
        matchedColumnCount={countMatchedColumns(columns)}
        onChange={props.onChangeFile}
      />
      <Section
        title={t('attendeeImport.columnsTitle')}
        description={t('attendeeImport.columnsMessage', {
          context: getHeaderContext(result.headerRowNumber),
          number: result.headerRowNumber,
        })}
      >
        <Card isList>
          {listedColumns.map((column, index) => (
            <MappingRow
              key={column.index}
              source={
                column.header ||
                t('attendeeImport.unnamedColumn', { letters: getColumnLetters(column.index) })
              }
              detail={joinDetails(...column.samples)}
              options={options}
              value={column.field}
              onChange={field => changeField(column, field)}
              isLast={index === listedColumns.length - 1}
            />
          ))}
        </Card>
      </Section>
      {hiddenIndexes.length > 0 && (
        <Button
          label={t('attendeeImport.showOtherColumns', { count: hiddenIndexes.length })}
          variant="text"
          icon="chevron-down"
          onPress={() => setHiddenIndexes([])}
        />
      )}
      {event.ticketTypes.length > 1 && (
        <TicketMapping result={result} mapping={mapping} onChange={onMappingChange} />
      )}
    </Screen>
  );
}

function getHeaderContext(headerRowNumber: number | null): 'none' | 'late' | undefined {
  if (headerRowNumber === null) {
    return 'none';
  }
  return headerRowNumber > 1 ? 'late' : undefined;
}
