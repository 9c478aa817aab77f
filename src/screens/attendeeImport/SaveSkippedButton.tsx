import React from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import type { SharedFile } from '../../adapters/types';
import { Button, type ButtonProps } from '../../components/Button';
import { useAction } from '../../hooks/useAction';

export function SaveSkippedButton({
  file,
  style,
}: {
  file: SharedFile;
  style?: ButtonProps['style'];
}) {
  const { t } = useTranslation();
  const { shareFile } = useAdapters();
  const save = useAction(() => shareFile(file));
  return (
    <Button
      label={t('attendeeImport.saveSkipped')}
      icon="download"
      variant="text"
      onPress={save.run}
      style={style}
    />
  );
}
