// Draws the app's icons into this folder: npx tsx mobile/assets/drawIcons.mts
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

/** A flame, circled by a satellite's orbit, on a 1024-unit square. */
const mark = (orbit: string, scale: number): string => `
  <linearGradient id="heat" x2="0" y2="1"><stop stop-color="#FF0C0C"/><stop offset="1" stop-color="#FC9E23"/></linearGradient>
  <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
    <path d="M 836 358 A 359 359 0 1 1 666 188" fill="none" stroke="${orbit}" stroke-width="34" stroke-linecap="round"/>
    <circle cx="766" cy="258" r="52" fill="${orbit}"/>
    <path fill="url(#heat)" fill-rule="evenodd" d="M 496 258 C 520 370 690 420 690 580 A 178 178 0 0 1 334 580
      C 334 516 362 470 398 436 C 402 470 414 490 434 502 C 420 410 446 322 496 258 Z
      M 512 536 C 494 584 444 600 444 650 A 68 68 0 0 0 580 650 C 580 600 530 584 512 536 Z"/>
  </g>`;

const ground = (radius: number): string => `<rect width="1024" height="1024" rx="${radius}" fill="#151718"/>`;

const pictures: [name: string, size: number, body: string][] = [
  ['icon', 1024, ground(0) + mark('#ECEDEE', 1)],
  ['adaptive-icon', 1024, mark('#ECEDEE', 0.66)],
  ['splash', 512, mark('#7F878C', 0.8)],
  ['favicon', 48, ground(220) + mark('#ECEDEE', 1.15)],
];

for (const [name, size, body] of pictures) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${body}</svg>`;
  await sharp(Buffer.from(svg))
    .resize(size)
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`${name}.png`, import.meta.url)));
}
