import sharp from 'sharp';

/** Returns a JPEG with a GPS position in its metadata. */
export function createJpeg(width = 640, height = 480) {
  return sharp({ create: { width, height, channels: 3, background: '#c98a1b' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 45/1 0/1' } })
    .jpeg()
    .toBuffer();
}
