import React from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import type { PickedFile } from '../../adapters/types';
import {
  type ContentItem,
  createContentItem,
  deleteContentItem,
  updateContentItem,
} from '../../api/content';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/ChoiceChips';
import { confirmAction } from '../../components/confirmation';
import { FieldFrame } from '../../components/form/FieldFrame';
import { FormSheet } from '../../components/form/FormSheet';
import { buildRequiredRule } from '../../components/form/rules';
import { FormTextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { IconWell } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useAction } from '../../hooks/useAction';
import { useEvent } from '../../navigation/EventContext';
import { formatFileSize, suggestTitle } from './contentFiles';

const KINDS: ContentItem['kind'][] = ['presentation', 'link'];
const AUDIENCES: ContentItem['audience'][] = ['registered', 'attended'];
const MAX_TITLE_LENGTH = 120;
const URL_PATTERN = /^https?:\/\/\S+\.\S+$/i;

/** An item to edit, or a file to upload. With neither, the sheet adds a link. */
export interface ContentTarget {
  item?: ContentItem;
  file?: PickedFile;
}

export function ContentItemSheet({ item, file, onClose }: ContentTarget & { onClose(): void }) {
  const { t } = useTranslation();
  const event = useEvent();
  const fileName = file?.name ?? item?.fileName;
  const byteCount = file?.byteCount ?? item?.byteCount;
  const urlMessage = t('followUp.content.urlInvalid');

  const form = useForm({
    initialValues: {
      title: item?.title ?? suggestTitle(fileName ?? '').slice(0, MAX_TITLE_LENGTH),
      fileUrl: item?.fileUrl ?? '',
      kind: item?.kind ?? 'presentation',
      audience: item?.audience ?? 'registered',
    },
    schema: object({
      title: buildRequiredRule(t('followUp.content.titleRequired')),
      fileUrl: fileName ? string() : buildRequiredRule(urlMessage).matches(URL_PATTERN, urlMessage),
    }),
    onSubmit: async ({ fileUrl, ...fields }) => {
      if (item) {
        await updateContentItem(event.id, item.id, fileName ? fields : { ...fields, fileUrl });
      } else {
        const source = file
          ? { fileName: file.name, contentBase64: await file.readBase64() }
          : { fileUrl };
        await createContentItem(event.id, { ...fields, ...source });
      }
      onClose();
    },
  });

  const remove = useAction(async ({ id, title }: ContentItem) => {
    const isConfirmed = await confirmAction({
      title: t('followUp.content.deleteTitle'),
      message: t('followUp.content.deleteMessage', { title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteContentItem(event.id, id);
      onClose();
    }
  });

  const newTitle = t(`followUp.content.${file ? 'upload' : 'addLink'}`);
  const uploadLabel = t(`followUp.content.${form.isSubmitting ? 'uploading' : 'confirmUpload'}`);
  return (
    <FormSheet
      form={form}
      title={item ? t('followUp.content.editItem') : newTitle}
      onClose={onClose}
      submitLabel={file && uploadLabel}
    >
      {fileName && (
        <Card isList>
          <ListRow
            title={fileName}
            subtitle={byteCount ? formatFileSize(byteCount) : null}
            leading={<IconWell name="file-text" />}
            isLast
          />
        </Card>
      )}
      <FormTextField
        form={form}
        name="title"
        label={t('followUp.content.titleLabel')}
        maxLength={MAX_TITLE_LENGTH}
      />
      {!fileName && (
        <>
          <FormTextField
            form={form}
            name="fileUrl"
            kind="url"
            label={t('followUp.content.urlLabel')}
            placeholder={t('followUp.content.urlPlaceholder')}
            maxLength={2000}
          />
          <FieldFrame label={t('followUp.content.kindLabel')}>
            <ChoiceChips
              label={t('followUp.content.kindLabel')}
              options={KINDS.map(value => ({ value, label: t(`followUp.content.kind.${value}`) }))}
              value={form.values.kind}
              onChange={value => form.setFieldValue('kind', value)}
            />
          </FieldFrame>
        </>
      )}
      <FieldFrame label={t('followUp.content.audienceLabel')}>
        <ChoiceChips
          label={t('followUp.content.audienceLabel')}
          options={AUDIENCES.map(value => ({
            value,
            label: t(`followUp.content.audience.${value}`),
          }))}
          value={form.values.audience}
          onChange={value => form.setFieldValue('audience', value)}
        />
      </FieldFrame>
      {item && (
        <Button
          label={t('common.delete')}
          icon="trash-2"
          variant="dangerText"
          onPress={() => remove.run(item)}
        />
      )}
    </FormSheet>
  );
}
