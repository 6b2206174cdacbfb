/** Replaces the camera with a canvas stream. Call it before the first navigation. */
export function installFakeCamera(page) {
  return page.addInitScript(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
    const context = canvas.getContext('2d');
    const camera = { image: null, stream: null };
    globalThis.fakeCamera = camera;

    function drawFrame() {
      context.resetTransform();
      context.fillStyle = 'tan';
      context.fillRect(0, 0, canvas.width, canvas.height);
      // A hand-held camera is never square to the label.
      context.rotate(0.15);
      if (camera.image) context.drawImage(camera.image, 120, 20, 1.5 * camera.image.width, 1.5 * camera.image.height);
    }

    navigator.mediaDevices.getUserMedia = async () => {
      setInterval(drawFrame, 100);
      camera.stream = canvas.captureStream();
      return camera.stream;
    };
  });
}

export function setCameraImage(page, content, mimeType) {
  return page.evaluate(
    async (src) => {
      const image = Object.assign(new Image(), { src });
      await image.decode();
      globalThis.fakeCamera.image = image;
    },
    `data:${mimeType};base64,${Buffer.from(content).toString('base64')}`,
  );
}

export const isCameraActive = (page) => page.evaluate(() => globalThis.fakeCamera.stream?.active);
