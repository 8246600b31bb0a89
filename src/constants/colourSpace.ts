/** Red, green and blue in linear light, each from 0 to 1. */
type LinearRgb = readonly number[];

const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
/** The two matrices that define Björn Ottosson's Oklab colour space. */
const RGB_TO_LMS = [
  [0.4122214708, 0.5363325363, 0.0514459929],
  [0.2119034982, 0.6806995451, 0.1073969566],
  [0.0883024619, 0.2817188376, 0.6299787005],
];
const LMS_TO_OKLAB = [
  [0.2104542553, 0.793617785, -0.0040720468],
  [1.9779984951, -2.428592205, 0.4505937099],
  [0.0259040371, 0.7827717662, -0.808675766],
];
/**
 * Lightness counts less, as two shades of one hue read as one team. So does the red-green axis,
 * which the most common colour blindness weakens.
 */
const OKLAB_AXIS_WEIGHTS = [0.6, 0.7, 1];

function getDotProduct(weights: readonly number[], values: readonly number[]): number {
  return weights.reduce((sum, weight, index) => sum + weight * values[index]!, 0);
}

function getLuminance(rgb: LinearRgb): number {
  return getDotProduct(LUMINANCE_WEIGHTS, rgb);
}

function parseHex(hex: string): LinearRgb {
  return [1, 3, 5].map((offset) => {
    const encoded = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return encoded <= 0.04045 ? encoded / 12.92 : ((encoded + 0.055) / 1.055) ** 2.4;
  });
}

function formatHex(rgb: LinearRgb): string {
  const bytes = rgb.map((linear) => {
    const encoded = linear <= 0.0031308 ? linear * 12.92 : 1.055 * linear ** (1 / 2.4) - 0.055;
    return Math.round(encoded * 255);
  });
  return `#${bytes.map((byte) => byte.toString(16).padStart(2, '0')).join('')}`;
}

function convertToOklab(hex: string): number[] {
  const rgb = parseHex(hex);
  const lms = RGB_TO_LMS.map((row) => Math.cbrt(getDotProduct(row, rgb)));
  return LMS_TO_OKLAB.map((row) => getDotProduct(row, lms));
}

/** Returns the perceptual distance between two `#rrggbb` colours. Black to white is 0.6. */
export function getColourDistance(firstHex: string, secondHex: string): number {
  const first = convertToOklab(firstHex);
  const second = convertToOklab(secondHex);
  return Math.hypot(
    ...OKLAB_AXIS_WEIGHTS.map((weight, axis) => weight * (first[axis]! - second[axis]!)),
  );
}

/** Returns the WCAG contrast ratio of two `#rrggbb` colours. */
export function getContrastRatio(firstHex: string, secondHex: string): number {
  const ratio =
    (getLuminance(parseHex(firstHex)) + 0.05) / (getLuminance(parseHex(secondHex)) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Returns the colour with the hue of `hex`, which is not black, and a relative `luminance`. */
export function setLuminance(hex: string, luminance: number): string {
  const rgb = parseHex(hex);
  const current = getLuminance(rgb);
  const scale = Math.min(luminance / current, 1 / Math.max(...rgb));
  // Once a channel is saturated, white supplies the remaining luminance.
  const whiteShare = (luminance - current * scale) / (1 - current * scale);
  return formatHex(rgb.map((channel) => channel * scale * (1 - whiteShare) + whiteShare));
}
