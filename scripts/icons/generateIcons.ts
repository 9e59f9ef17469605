import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { createAppIconImages } from './appIconImages';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/images');

for (const { name, svg } of createAppIconImages()) {
  const png = new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.png`), png);
  console.log(`Wrote ${name}.png (${png.length} bytes)`);
}
