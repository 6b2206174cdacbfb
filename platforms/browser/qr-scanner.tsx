import decodeQr from 'qr/decode.js';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { QrScannerProps } from '../../src/app/device';

const SCAN_INTERVAL_MS = 150;
const CAMERA_CONSTRAINTS = { video: { facingMode: 'environment', width: 1280, height: 720 } };
const VIDEO_STYLE = { width: '100%', height: '100%', objectFit: 'cover' } as const;

/** Returns the text of a QR code in the current frame of `video`, or null. */
function decodeFrame(video: HTMLVideoElement, canvas: HTMLCanvasElement): string | null {
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context || video.readyState < video.HAVE_CURRENT_DATA) return null;
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  context.drawImage(video, 0, 0);
  try {
    return decodeQr(context.getImageData(0, 0, canvas.width, canvas.height));
  } catch {
    // The decoder throws for every frame without a readable code.
    return null;
  }
}

/** Shows the rear camera in `video` until `signal` aborts, which may happen during the permission prompt. */
async function startCamera(video: HTMLVideoElement, signal: AbortSignal): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia(CAMERA_CONSTRAINTS);
  function stopCamera(): void {
    for (const track of stream.getTracks()) track.stop();
  }
  if (signal.aborted) return stopCamera();
  signal.addEventListener('abort', stopCamera);
  video.srcObject = stream;
}

/** Decodes in JavaScript: Safari and Firefox have no `BarcodeDetector`, and the page's CSP forbids WebAssembly. */
export function QrScanner({ onScan, onFailure }: QrScannerProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportScan = useEffectEvent(onScan);
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    const video = videoRef.current;
    if (!video) return;
    const controller = new AbortController();
    startCamera(video, controller.signal).catch((error: Error) =>
      reportFailure(error.name === 'NotAllowedError' ? 'denied' : 'unavailable'),
    );
    const canvas = document.createElement('canvas');
    const timer = setInterval(() => {
      const text = decodeFrame(video, canvas);
      if (text !== null) reportScan(text);
    }, SCAN_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      controller.abort();
    };
  }, []);

  return <video ref={videoRef} autoPlay muted playsInline style={VIDEO_STYLE} />;
}
