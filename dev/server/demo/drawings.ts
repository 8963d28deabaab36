// Sample images are drawn in code, so that the repository holds no photograph of a person.
import sharp from 'sharp';

const GOLDEN_ANGLE_RADIANS = 2.39996;

export const SPOT_COLORS = { red: '#B5342C', brown: '#5C3317' };

function renderJpeg(svgContent: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">${svgContent}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** A patch of skin with `spotCount` spots. Each `variant` arranges them differently. */
export function drawSkinPhoto(spotColor: string, spotCount: number, variant: number) {
  const spots = Array.from({ length: spotCount }, (_, index) => {
    const angle = index * GOLDEN_ANGLE_RADIANS + variant * 2;
    const distance = 52 * Math.sqrt(index) + ((index * 37) % 50);
    const x = 600 + 1.25 * distance * Math.cos(angle);
    const y = 450 + 0.85 * distance * Math.sin(angle);
    const radius = 30 + ((index * 53 + variant * 29) % 85);
    return `<circle cx="${x}" cy="${y}" r="${radius}" fill="url(#spot)"/>`;
  });
  return renderJpeg(`
    <radialGradient id="skin" r="0.8">
      <stop stop-color="#E2B08A"/><stop offset="1" stop-color="#B67D55"/>
    </radialGradient>
    <radialGradient id="spot">
      <stop stop-color="${spotColor}" stop-opacity="0.7"/>
      <stop offset="1" stop-color="${spotColor}" stop-opacity="0"/>
    </radialGradient>
    <rect width="1200" height="900" fill="url(#skin)"/>
    <path d="M0 ${260 + variant * 60} Q520 480 1200 220 M90 900 Q420 ${430 + variant * 50} 1200 560"
      fill="none" stroke="#8A5636" stroke-opacity="0.2" stroke-width="7"/>
    ${spots.join('')}`);
}

export function drawLicence(name: string): Promise<Buffer> {
  return renderJpeg(`
    <rect width="1200" height="900" fill="#FBF6EA"/>
    <rect x="50" y="50" width="1100" height="800" fill="none" stroke="#7A5C2E" stroke-width="10"/>
    <g font-family="serif" text-anchor="middle" fill="#3B2C14">
      <text x="600" y="300" font-size="64">Sample medical licence</text>
      <text x="600" y="470" font-size="84">${name}</text>
    </g>
    <circle cx="600" cy="670" r="80" fill="none" stroke="#B4421A" stroke-width="14"/>`);
}
