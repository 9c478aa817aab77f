import type { FileKind, PickedFile, SharedFile } from '../../src/adapters/types';

const ACCEPTED_TYPES: Record<FileKind, string> = { csv: '', image: 'image/*', document: '' };

export function pickFile(kind: FileKind): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = ACCEPTED_TYPES[kind];
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file ? { name: file.name, byteCount: file.size, readBase64: () => readBase64(file) } : null,
      );
    };
    input.click();
  });
}

/** A download stands in for the share sheet. */
export async function shareFile({ fileName, mimeType, contentBase64 }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  const content = await fetch(`data:${mimeType};base64,${contentBase64}`);
  link.href = URL.createObjectURL(await content.blob());
  link.download = fileName;
  link.click();
}

function readBase64(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}
