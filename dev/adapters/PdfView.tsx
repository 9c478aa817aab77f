import { getDocument, GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.mjs?url';
import React, { useEffect, useEffectEvent, useRef } from 'react';
import type { PdfViewProps } from '../../src/adapters/types';

GlobalWorkerOptions.workerSrc = workerUrl;

async function drawFirstPage(url: string, canvas: HTMLCanvasElement): Promise<void> {
  const page = await (await getDocument({ url }).promise).getPage(1);
  const viewport = page.getViewport({ scale: 3 });
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({ canvasContext: canvas.getContext('2d')!, viewport }).promise;
}

export default function PdfView({ url, onLoad, onError }: PdfViewProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const reportResult = useEffectEvent((isLoaded: boolean) => (isLoaded ? onLoad() : onError()));

  useEffect(() => {
    drawFirstPage(url, canvas.current!).then(
      () => reportResult(true),
      () => reportResult(false),
    );
  }, [url]);

  return (
    <canvas
      key={url}
      ref={canvas}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
    />
  );
}
