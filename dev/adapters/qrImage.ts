import jsQR from 'jsqr';
import { toDataURL } from 'qrcode';

export function renderQrImage(payload: string): Promise<string> {
  return toDataURL(payload, { scale: 6, margin: 4, errorCorrectionLevel: 'L' });
}

const MAX_FRAME_SIZE = 900;

export function decodeQrImage(
  source: CanvasImageSource,
  width: number,
  height: number,
): string | null {
  const scale = Math.min(MAX_FRAME_SIZE / Math.max(width, height), 1);
  const canvas = new OffscreenCanvas(Math.ceil(width * scale), Math.ceil(height * scale));
  const context = canvas.getContext('2d')!;
  context.drawImage(source, 0, 0, canvas.width, canvas.height);
  const { data } = context.getImageData(0, 0, canvas.width, canvas.height);
  return jsQR(data, canvas.width, canvas.height)?.data ?? null;
}
