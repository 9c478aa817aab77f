import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import type { ContentItem, EventContent } from '../../api/content';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconWell } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toast';
import { colors } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { joinDetails } from '../../i18n/formatText';
import { useIsOnline } from '../../stores/network';
import { findFileError, formatFileSize } from './contentFiles';
import { ContentItemSheet, type ContentTarget } from './ContentItemSheet';

function describeSource({ fileUrl, byteCount }: ContentItem): string {
  return fileUrl ? fileUrl.replace(/^https?:\/\/|[/?#].*$/gi, '') : formatFileSize(byteCount ?? 0);
}

export function ContentItemList({ content }: { content: EventContent }) {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const isOnline = useIsOnline();
  const [target, setTarget] = useState<ContentTarget | null>(null);
  const { items } = content;

  const pick = useAction(async () => {
    const file = await adapters.pickFile('document');
    const error = file && findFileError(file, content);
    if (error) {
      showErrorToast(error);
    } else if (file) {
      setTarget({ file });
    }
  });

  return (
    <Section title={t('followUp.content.items')} description={t('followUp.content.itemsHint')}>
      <Card isList>
        {items.length === 0 && (
          <EmptyState
            icon="presentation"
            title={t('followUp.content.emptyTitle')}
            message={t('followUp.content.emptyMessage')}
          />
        )}
        {items.map((item, index) => (
          <ListRow
            key={item.id}
            title={item.title}
            subtitle={joinDetails(
              item.fileName?.split('.').at(-1)?.toUpperCase(),
              describeSource(item),
              item.audience === 'attended' && t('followUp.content.audience.attended'),
            )}
            leading={<IconWell name={item.kind} />}
            isLast={index === items.length - 1}
            onPress={isOnline ? () => setTarget({ item }) : undefined}
          />
        ))}
      </Card>
      <ButtonRow>
        <Button
          label={t('followUp.content.upload')}
          icon="upload"
          variant={items.length === 0 ? 'filled' : 'outlined'}
          isDisabled={!isOnline}
          onPress={pick.run}
        />
        <Button
          label={t('followUp.content.addLink')}
          icon="link"
          variant="outlined"
          isDisabled={!isOnline}
          onPress={() => setTarget({})}
        />
      </ButtonRow>
      <Text variant="caption" color={colors.textSecondary}>
        {t('followUp.content.uploadHint')}
      </Text>
      {target && <ContentItemSheet {...target} onClose={() => setTarget(null)} />}
    </Section>
  );
}
