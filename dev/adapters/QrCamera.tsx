import React, { useEffect, useEffectEvent, useRef } from 'react';
import type { QrCameraProps } from '../../src/adapters/types';
import { useCameraScene } from '../preview/deviceState';
import { decodeQrImage } from './qrImage';

/** As often as the native camera reports a code that stays in view. */
const FRAME_INTERVAL_MS = 250;

/** Decodes real QR codes from the image in front of it, or from the webcam. */
export function QrCamera({ isTorchOn, onCodeRead }: QrCameraProps) {
  const { imageUrl, isWebcamOn } = useCameraScene();
  const video = useRef<HTMLVideoElement>(null);
  const reportCode = useEffectEvent((text: string | null) => text && onCodeRead(text));

  useEffect(() => {
    if (!imageUrl) {
      return;
    }
    let timer: number | undefined;
    const image = new Image();
    image.onload = () => {
      const text = decodeQrImage(image, image.width, image.height);
      // As with a camera, the code is on screen before it is first reported.
      timer = window.setInterval(() => {
        performance.mark('qr-decoded');
        reportCode(text);
      }, FRAME_INTERVAL_MS);
    };
    image.src = imageUrl;
    return () => {
      image.onload = null;
      clearInterval(timer);
    };
  }, [imageUrl]);

  useEffect(() => {
    const element = video.current;
    if (!isWebcamOn || !element) {
      return;
    }
    const stream = navigator.mediaDevices.getUserMedia({ video: true });
    stream.then(
      source => (element.srcObject = source),
      () => useCameraScene.setState({ isWebcamOn: false }),
    );
    const timer = setInterval(() => {
      if (element.videoWidth > 0) {
        reportCode(decodeQrImage(element, element.videoWidth, element.videoHeight));
      }
    }, FRAME_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      void stream.then(source => source.getTracks().forEach(track => track.stop()));
    };
  }, [isWebcamOn]);

  const background = `radial-gradient(circle at 50% 36%, ${isTorchOn ? '#8a8072' : '#45403a'}, #181818 75%)`;
  return (
    <div style={{ position: 'absolute', inset: 0, background }}>
      {isWebcamOn && (
        <video
          ref={video}
          autoPlay
          muted
          style={{ width: '100%', height: '100%', objectFit: 'cover' }}
        />
      )}
      {imageUrl && (
        <img
          src={imageUrl}
          alt=""
          style={{
            position: 'absolute',
            top: '33%',
            left: '50%',
            width: 150,
            borderRadius: 10,
            opacity: 0.8,
            transform: 'translate(-50%, -50%) rotate(-6deg)',
          }}
        />
      )}
    </div>
  );
}
