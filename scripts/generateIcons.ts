/** Draws the app icon, the Android adaptive icon and the logo into assets/. */
import { writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';

/** Three lines of text, the middle one highlighted, and two sound waves, in a 100-unit square. */
const GLYPH = `<g fill="none" stroke="#FFF8EE" stroke-width="7.4" stroke-linecap="round">
  <path d="M20 34.5H46.5M20 65.5H46.5M62 38.5Q71 50 62 61.5M72.5 28.5Q89.5 50 72.5 71.5"/>
  <path d="M20 50H51" stroke="#FBD87F"/>
</g>`;

function writeIcon(fileName: string, viewBox: string, content: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: 1024 } }).render();
  writeFileSync(`assets/${fileName}`, image.asPng());
}

function drawBackground(cornerRadius: number): string {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="#A5501C"/>`;
}

writeIcon('icon.png', '0 0 100 100', drawBackground(0) + GLYPH);
writeIcon('logo.png', '0 0 100 100', drawBackground(24) + GLYPH);
// Android masks an adaptive icon to its central two thirds.
writeIcon('adaptive-icon.png', '-30 -30 160 160', GLYPH);
// Android draws a notification icon's alpha channel only, at 24 dp.
writeIcon('notification-icon.png', '12 12 76 76', GLYPH);
