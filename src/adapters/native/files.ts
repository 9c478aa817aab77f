import { CachesDirectoryPath, readFile, writeFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { FileKind, PickedFile, SharedFile } from '../types';

const PICKER_TYPES: Record<FileKind, string> = {
  // Android's document providers give CSV files many MIME types, and a filter would disable some.
  csv: types.allFiles,
  image: types.images,
  document: types.allFiles,
};

export async function pickFile(kind: FileKind): Promise<PickedFile | null> {
  try {
    const [{ uri, name, size }] = await pick({ type: PICKER_TYPES[kind] });
    // react-native-fs reads a content:// URI as it is, but does not decode a file:// URI.
    const path = uri.startsWith('file://') ? decodeURIComponent(uri) : uri;
    return { name: name ?? kind, byteCount: size, readBase64: () => readFile(path, 'base64') };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export async function shareFile({ fileName, mimeType, contentBase64 }: SharedFile): Promise<void> {
  const baseName = fileName.replace(/[/:]/g, '-');
  // react-native-share's FileProvider exposes the cache directory on Android.
  await writeFile(`${CachesDirectoryPath}/${baseName}`, contentBase64, 'base64');
  await Share.open({
    url: `file://${CachesDirectoryPath}/${encodeURIComponent(baseName)}`,
    type: mimeType,
    failOnCancel: false,
  });
}
