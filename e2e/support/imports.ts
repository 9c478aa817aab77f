import { readFile } from 'node:fs/promises';
import type { Phone } from './Phone';

/** On the import's File step, picks a file with the given content. */
export async function chooseFile(
  phone: Phone,
  name: string,
  content: string | Buffer,
): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.press(/^Choose (a|another) file$/);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

/** Presses a button that opens the share sheet, and returns the shared file's bytes. */
export async function readSharedFile(phone: Phone, buttonName: string): Promise<Buffer> {
  const download = phone.page.waitForEvent('download');
  await phone.press(buttonName);
  return readFile(await (await download).path());
}
