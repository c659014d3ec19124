/** Renders the committed PNG icons from `assets/icons/mark.svg`. Run it after changing the mark. */
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

const SIZE = 1024;
const iconDirectory = path.join(import.meta.dirname, '../assets/icons');

function createCanvas(cornerRadius: number | null): Sharp {
  const background =
    cornerRadius === null ? '' : `<rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#fill)"/>`;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">
      <linearGradient id="fill" x2="1" y2="1"><stop stop-color="#6366F1"/><stop offset="1" stop-color="#1E1B6B"/></linearGradient>
      ${background}</svg>`),
  );
}

async function writeIcon(fileName: string, canvas: Sharp, markScale: number): Promise<void> {
  const mark = await sharp(path.join(iconDirectory, 'mark.svg'))
    .resize(Math.round(SIZE * markScale))
    .toBuffer();
  await canvas.composite([{ input: mark }]).toFile(path.join(iconDirectory, fileName));
}

await writeIcon('icon.png', createCanvas(0).removeAlpha(), 1);
await writeIcon('splash.png', createCanvas(SIZE / 2), 0.84);
await writeIcon('notification.png', createCanvas(null), 1);
// Android masks an adaptive icon to the middle two thirds. The same file is the monochrome icon.
await writeIcon('adaptive-foreground.png', createCanvas(null), 0.68);
