// Draws the app's icon and splash image: a till receipt with a tick.
import sharp from 'sharp';

const TINT = '#0062CC';

const receipt = (scale: number): string => `
  <mask id="print">
    <rect width="1024" height="1024" fill="white"/>
    <path d="M392 322h240M392 410h150M400 590l78 78 150-160" fill="none" stroke="black"
      stroke-width="46" stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
    <path mask="url(#print)" fill="white"
      d="M332 196h360a44 44 0 0 1 44 44v592l-75-48-74 48-75-48-75 48-74-48-75 48V240a44 44 0 0 1 44-44z"/>
  </g>`;

const ground = (radius: number): string =>
  `<rect width="1024" height="1024" rx="${radius}" fill="${TINT}"/>`;

const DRAWINGS = {
  icon: ground(0) + receipt(1),
  // Android crops this one to a circle.
  'adaptive-icon': receipt(0.68),
  splash: ground(230) + receipt(1),
};

for (const [name, drawing] of Object.entries(DRAWINGS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${drawing}</svg>`;
  void sharp(Buffer.from(svg)).png({ palette: true }).toFile(`assets/${name}.png`);
}
