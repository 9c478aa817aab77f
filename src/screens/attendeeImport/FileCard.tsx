import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconWell } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { joinDetails } from '../../i18n/formatText';

interface FileCardProps {
  name: string;
  rowCount: number;
  matchedColumnCount: number;
  onChange(): void;
}

export function FileCard({ name, rowCount, matchedColumnCount, onChange }: FileCardProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  return (
    <Card isList>
      <ListRow
        title={name}
        subtitle={joinDetails(
          t('attendeeImport.rowCount', { count: rowCount }),
          t('attendeeImport.matchedCount', { count: matchedColumnCount }),
        )}
        leading={!isNarrow && <IconWell name="file-spreadsheet" />}
        trailing={
          <Button
            label={t('attendeeImport.changeFile')}
            variant="text"
            onPress={onChange}
            style={styles.changeButton}
          />
        }
        isLast
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  changeButton: { paddingHorizontal: 0 },
});
