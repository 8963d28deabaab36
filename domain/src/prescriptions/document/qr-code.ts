import { encode } from 'uqr';

// The blank margin that scanners need, in modules.
const BORDER_WIDTH = 4;

/** The dark modules of the QR code for `url`, as an SVG path in a square of `size` units. */
export function buildQrCode(url: string): { size: number; path: string } {
  const { size, data } = encode(url, { ecc: 'M', border: BORDER_WIDTH });
  const modules = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { size, path: modules.join('') };
}
