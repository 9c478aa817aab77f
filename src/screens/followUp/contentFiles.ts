import { t } from 'i18next';
import type { PickedFile } from '../../adapters/types';
import type { EventContent } from '../../api/content';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export function formatFileSize(byteCount: number): string {
  return byteCount < MEGABYTE
    ? t('followUp.content.kilobytes', { count: Math.ceil(byteCount / KILOBYTE) })
    : t('followUp.content.megabytes', { count: Math.round((byteCount / MEGABYTE) * 10) / 10 });
}

/** Returns why the server would refuse the file, so that it is refused before it is read. */
export function findFileError(file: PickedFile, content: EventContent): string | null {
  if (!content.fileSuffixes.some(suffix => file.name.toLowerCase().endsWith(suffix))) {
    return t('errors.content_file_type');
  }
  if ((file.byteCount ?? 0) > content.maxFileByteCount) {
    return t('errors.content_file_too_large');
  }
  return null;
}

/** Turns "opening_keynote.pdf" into "opening keynote". */
export function suggestTitle(fileName: string): string {
  return fileName.replace(/\.[^.]*$/, '').replace(/_+/g, ' ');
}
