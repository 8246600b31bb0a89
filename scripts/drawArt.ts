import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { GUEST_COLOURS, TEAM_COLOURS, type TeamColours } from '@/constants/teamColours';
import { THEMES } from '@/constants/theme';

const { page, ink, orange } = THEMES.dark.colours;
const OSWALD = require.resolve('@expo-google-fonts/oswald/700Bold/Oswald_700Bold.ttf');

function draw(file: string, pixels: number, shapes: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">${shapes}</svg>`;
  const image = new Resvg(svg, {
    fitTo: { mode: 'width', value: pixels },
    font: { fontFiles: [OSWALD], loadSystemFonts: false },
  });
  writeFileSync(path.join(__dirname, '../assets', file), image.render().asPng());
}

function roundel({ primary, secondary }: TeamColours, face: string): string {
  return `<circle r="50" fill="${primary}"/>
    <circle r="44.5" fill="none" stroke="${secondary}" stroke-width="4"/>${face}`;
}

function lettering(code: string): string {
  return `<text y="14.5" text-anchor="middle" font-family="Oswald" font-weight="700"
    font-size="36" fill="${ink}">${code}</text>`;
}

const BALL = `<g fill="none" stroke="${ink}" stroke-width="3"><circle r="26"/>
  <path d="M0-26V26M-26 0H26M-18-18Q-4 0-18 18M18-18Q4 0 18 18"/></g>`;

/** The app's mark: a lit rim above its net. */
function litRim(scale: number, net = ink, rim = orange): string {
  return `<g transform="scale(${scale})" fill="none" stroke-linecap="round" stroke-linejoin="round">
    <path stroke="${net}" stroke-width="2.6"
      d="M-24-5L-15 19L-13 33L0 19L13 33L15 19L24-5M-24-5L0 19L24-5M-15 19L0-5L15 19L0 33Z"/>
    <path stroke="${rim}" stroke-width="7" d="M-29-6H29"/>
    <path stroke="${rim}" stroke-width="4" d="M0-19V-33M-15-18L-22-29M15-18L22-29"/></g>`;
}

for (const [code, colours] of Object.entries(TEAM_COLOURS)) {
  draw(`crests/${code}.png`, 256, roundel(colours, lettering(code)));
}
draw('crests/guest.png', 256, roundel(GUEST_COLOURS, BALL));
draw('icon.png', 1024, `<circle r="80" fill="${page}"/>${litRim(1)}`);
draw('favicon.png', 96, `<circle r="50" fill="${page}"/>${litRim(1.05)}`);
draw('icon-foreground.png', 1024, litRim(0.72));
draw('icon-monochrome.png', 1024, litRim(0.72, ink, ink));
draw('notification.png', 96, litRim(1.3, ink, ink));
draw('splash-light.png', 600, litRim(0.85, page));
draw('splash-dark.png', 600, litRim(0.85));
