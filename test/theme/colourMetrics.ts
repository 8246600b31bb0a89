function convertToXyz(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const encoded = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return encoded <= 0.04045 ? encoded / 12.92 : ((encoded + 0.055) / 1.055) ** 2.4;
  });
  return {
    x: 0.4124 * red + 0.3576 * green + 0.1805 * blue,
    y: 0.2126 * red + 0.7152 * green + 0.0722 * blue,
    z: 0.0193 * red + 0.1192 * green + 0.9505 * blue,
  };
}

function convertToCielab(hex: string) {
  const { x, y, z } = convertToXyz(hex);
  const [fx, fy, fz] = [x / 0.9505, y, z / 1.089].map((ratio) =>
    ratio > 0.008856 ? Math.cbrt(ratio) : 7.787 * ratio + 16 / 116,
  );
  return [116 * fy - 16, 500 * (fx - fy), 200 * (fy - fz)];
}

/** The WCAG contrast ratio. */
export function getContrast(firstHex: string, secondHex: string) {
  const ratio = (convertToXyz(firstHex).y + 0.05) / (convertToXyz(secondHex).y + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** The CIE76 colour difference, which is independent of the app's Oklab distance. */
export function getDeltaE(firstHex: string, secondHex: string) {
  const second = convertToCielab(secondHex);
  return Math.hypot(...convertToCielab(firstHex).map((value, axis) => value - second[axis]));
}
