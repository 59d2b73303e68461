import { createHash } from 'node:crypto';

import { range, sum } from 'es-toolkit';
import sharp from 'sharp';

/** A sky from top to horizon, a sun or moon, and four ridges from far to near. */
const PALETTES = {
  sunset: { sky: ['#FDBA74', '#FB7185'], sun: '#FEF3C7', ridges: ['#C0527A', '#8B3A72', '#532860', '#2B1A47'] },
  morning: { sky: ['#7DD3FC', '#E0F2FE'], sun: '#FFFFFF', ridges: ['#8FB8DE', '#5B93B8', '#2F7A7B', '#14532D'] },
  desert: { sky: ['#FEF3C7', '#FDBA74'], sun: '#FFFFFF', ridges: ['#F0A35E', '#DD7F3E', '#B85A2B', '#7C3A1D'] },
  spring: { sky: ['#99F6E4', '#FEF9C3'], sun: '#FFFFFF', ridges: ['#86D4B4', '#48B096', '#1F8579', '#134E4A'] },
  night: { sky: ['#312E81', '#C084FC'], sun: '#FEF3C7', ridges: ['#7C5CC4', '#55409E', '#352A73', '#1E1B4B'] },
  winter: { sky: ['#A5B4FC', '#FCE7F3'], sun: '#FFFBEB', ridges: ['#F8FAFC', '#C7D7F5', '#8CA5DB', '#3F5391'] },
};

export type LandscapeName = keyof typeof PALETTES;

export interface LandscapeOptions {
  /** Pictures with the same variant have the same shapes. */
  variant?: string;
  width?: number;
  height?: number;
}

const RIDGE_POINT_COUNT = 160;
const PINE_COUNT = 9;
const STAR_COUNT = 70;
/** A ridge is a sum of sine waves. Frequencies are in cycles a picture, and amplitudes in picture heights. */
const RIDGE_WAVES = [
  { frequency: 0.9, amplitude: 0.04 },
  { frequency: 2.1, amplitude: 0.028 },
  { frequency: 4.7, amplitude: 0.011 },
  { frequency: 10.3, amplitude: 0.004 },
];

/** Returns a pseudo-random number in [0, 1) that depends only on `keys`. */
function computeNoise(...keys: (string | number)[]): number {
  return createHash('md5').update(keys.join(':')).digest().readUInt32BE() / 2 ** 32;
}

function getRidgeY({ variant, height }: Required<LandscapeOptions>, ridgeIndex: number, xFraction: number): number {
  const offsets = RIDGE_WAVES.map(
    ({ frequency, amplitude }) =>
      amplitude * Math.sin(2 * Math.PI * (frequency * xFraction + computeNoise(variant, ridgeIndex, frequency))),
  );
  return height * (0.48 + 0.135 * ridgeIndex + sum(offsets) * (1.2 - 0.2 * ridgeIndex));
}

function drawRidge(options: Required<LandscapeOptions>, ridgeIndex: number, color: string): string {
  const { width, height } = options;
  const points = range(RIDGE_POINT_COUNT + 1).map((index) => {
    const xFraction = index / RIDGE_POINT_COUNT;
    return `${xFraction * width},${getRidgeY(options, ridgeIndex, xFraction)}`;
  });
  return `<polygon points="${points.join(' ')} ${width},${height} 0,${height}" fill="${color}"/>`;
}

function drawPines(options: Required<LandscapeOptions>, ridgeIndex: number, color: string): string[] {
  const { variant, width, height } = options;
  const groveStart = 0.65 * computeNoise(variant, 'grove');
  return range(PINE_COUNT).map((index) => {
    const xFraction = groveStart + 0.35 * computeNoise(variant, 'pine', index);
    const scale = (height / 100) * (0.6 + 0.7 * computeNoise(variant, 'pineSize', index));
    const transform = `translate(${xFraction * width} ${getRidgeY(options, ridgeIndex, xFraction)}) scale(${scale})`;
    return `<path transform="${transform}" d="M0-9 1.3-6H.7L2-3H1.1L2.6 1H-2.6L-1.1-3H-2L-.7-6H-1.3Z" fill="${color}"/>`;
  });
}

function drawStars({ variant, width, height }: Required<LandscapeOptions>): string[] {
  return range(STAR_COUNT).map((index) => {
    const x = width * computeNoise(variant, 'starX', index);
    const y = 0.4 * height * computeNoise(variant, 'starY', index);
    return `<circle cx="${x}" cy="${y}" r="${height / 400}" fill="#FFFFFF" opacity="${computeNoise(variant, index)}"/>`;
  });
}

/** Returns a JPEG picture of mountain ridges under a sun. */
export function drawLandscape(
  name: LandscapeName,
  { variant = name, width = 1200, height = 900 }: LandscapeOptions = {},
): Promise<Buffer> {
  const options = { variant, width, height };
  const { sky, sun, ridges } = PALETTES[name];
  const sunCenter = `cx="${width * (0.32 + 0.36 * computeNoise(variant, 'sun'))}" cy="${height * 0.29}"`;
  const sunRadius = 0.075 * Math.min(width, height);
  const shapes = [
    `<linearGradient id="sky" x2="0" y2="0.6"><stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/></linearGradient>`,
    `<radialGradient id="glow"><stop stop-color="${sun}" stop-opacity="0.55"/><stop offset="1" stop-color="${sun}" stop-opacity="0"/></radialGradient>`,
    '<rect width="100%" height="100%" fill="url(#sky)"/>',
    ...(name === 'night' ? drawStars(options) : []),
    `<circle ${sunCenter} r="${3 * sunRadius}" fill="url(#glow)"/><circle ${sunCenter} r="${sunRadius}" fill="${sun}"/>`,
    ...ridges.flatMap((color, index) => [
      drawRidge(options, index, color),
      ...(index === ridges.length - 1 && name !== 'desert' ? drawPines(options, index, color) : []),
    ]),
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
