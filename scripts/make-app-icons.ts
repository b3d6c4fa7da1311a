/** Draws the app's icons and splash picture from its mark and palette. */
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { brandGradient, colors } from '../mobile/constants/colors';
import { mark } from '../mobile/constants/mark';

interface Drawing {
  pixels: number;
  /** The mark's share of the side. */
  scale: number;
  ground: 'none' | 'square' | 'rounded';
}

/** The tick is a hole in the receipt, so the one shape serves Android's single-colour icons too. */
function svgOf({ pixels, scale, ground }: Drawing): string {
  const { size } = mark;
  const inset = (size * (1 - scale)) / 2;
  const stops = brandGradient.map((color, index) => `<stop offset="${index / 2}" stop-color="${color}"/>`);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${size} ${size}">
    <linearGradient id="ground" x2="1" y2="1">${stops.join('')}</linearGradient>
    <mask id="mark">
      <g transform="translate(${inset} ${inset}) scale(${scale})">
        <path d="${mark.receipt}" fill="white"/>
        <path d="${mark.tick}" fill="none" stroke="black" stroke-width="${mark.tickWidth}" stroke-linecap="round" stroke-linejoin="round"/>
      </g>
    </mask>
    ${ground === 'none' ? '' : `<rect width="${size}" height="${size}" rx="${ground === 'rounded' ? 10 : 0}" fill="url(#ground)"/>`}
    <rect width="${size}" height="${size}" fill="${colors.onBrand}" mask="url(#mark)"/>
  </svg>`;
}

const drawings: Record<string, Drawing> = {
  'assets/images/icon.png': { pixels: 1024, scale: 0.76, ground: 'square' },
  'assets/images/mark.png': { pixels: 1024, scale: 0.56, ground: 'none' },
  'assets/images/notification.png': { pixels: 96, scale: 1.1, ground: 'none' },
  'public/icon-512.png': { pixels: 512, scale: 0.72, ground: 'square' },
  'public/icon-192.png': { pixels: 192, scale: 0.72, ground: 'square' },
  'public/icon-48.png': { pixels: 48, scale: 0.9, ground: 'rounded' },
};

for (const [path, drawing] of Object.entries(drawings)) {
  const picture = sharp(Buffer.from(svgOf(drawing)));
  // The App Store refuses an icon with an alpha channel.
  if (drawing.ground === 'square') picture.removeAlpha();
  await picture
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`../mobile/${path}`, import.meta.url)));
}
