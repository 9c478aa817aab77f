import { useNavigation, usePreventRemove } from '@react-navigation/native';
import React, { useState } from 'react';
import { type ImportMapping, type ImportResult, useImportPreview } from '../../api/imports';
import { confirmDiscard } from '../../components/form/useDiscardGuard';
import { useEvent } from '../../navigation/EventContext';
import { ColumnsStep } from './ColumnsStep';
import { FileStep, type Upload } from './FileStep';
import { ImportSummary, type ImportOutcome } from './ImportSummary';
import { PreviewStep } from './PreviewStep';

export function ImportScreen() {
  const [upload, setUpload] = useState<Upload | null>(null);
  const [outcome, setOutcome] = useState<ImportOutcome | null>(null);
  if (outcome) {
    return <ImportSummary outcome={outcome} />;
  }
  return upload ? (
    <UploadReview upload={upload} onChangeFile={() => setUpload(null)} onImported={setOutcome} />
  ) : (
    <FileStep onUploaded={setUpload} />
  );
}

interface UploadReviewProps {
  upload: Upload;
  onChangeFile(): void;
  onImported(outcome: ImportOutcome): void;
}

/** The Columns and Preview steps of one file. */
function UploadReview({ upload, onChangeFile, onImported }: UploadReviewProps) {
  const navigation = useNavigation();
  const event = useEvent();
  const [mapping, setMapping] = useState<ImportMapping | null>(null);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const preview = useImportPreview(event.id, upload.file, mapping);
  const result: ImportResult = preview.data ?? upload.result;

  // Back returns from Preview to Columns, and then asks before it drops an edited mapping.
  usePreventRemove(isPreviewing || mapping !== null, async ({ data }) => {
    if (isPreviewing) {
      setIsPreviewing(false);
    } else if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });

  const stepProps = { file: upload.file, result, mapping: mapping ?? {}, onChangeFile };
  return isPreviewing ? (
    <PreviewStep {...stepProps} onImported={onImported} />
  ) : (
    <ColumnsStep
      {...stepProps}
      isUpdating={preview.isFetching}
      error={preview.error}
      onRetry={preview.refetch}
      onMappingChange={setMapping}
      onContinue={() => setIsPreviewing(true)}
    />
  );
}
