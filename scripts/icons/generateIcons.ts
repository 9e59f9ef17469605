import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { encode } from 'fast-png';
import { CLOUD_MASKS, CLOUD_SHAPES, CLOUD_TEXTURE_SIZE } from '~/components/sky/cloudShapes';
import { ICON_DRAWINGS, type IconDrawing } from './iconDrawings';
import { CLOUD_DEFINITIONS } from './cloudDefinitions';
import { renderCloud } from './renderCloud';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/images');
const PNG_OPTIONS = { zlib: { level: 9 } } as const;

function encodeIcon({ svg, isOpaque }: IconDrawing): Uint8Array {
  const image = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
  if (!isOpaque) return image.asPng();
  const rgb = image.pixels.filter((_, index) => index % 4 !== 3);
  return encode({ width: image.width, height: image.height, channels: 3, data: rgb }, PNG_OPTIONS);
}

function encodeMask(opacities: Float32Array): Uint8Array {
  const greyAlpha = Uint8ClampedArray.from(
    [...opacities].flatMap((opacity) => [255, 255 * opacity]),
  );
  return encode({ ...CLOUD_TEXTURE_SIZE, channels: 2, data: greyAlpha }, PNG_OPTIONS);
}

function writeImage(name: string, png: Uint8Array): void {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.png`), png);
  console.log(`Wrote ${name}.png (${png.length} bytes)`);
}

for (const icon of ICON_DRAWINGS) writeImage(icon.name, encodeIcon(icon));

for (const shape of CLOUD_SHAPES) {
  const masks = renderCloud(CLOUD_DEFINITIONS[shape]);
  for (const mask of CLOUD_MASKS) writeImage(`clouds/${shape}-${mask}`, encodeMask(masks[mask]));
}
