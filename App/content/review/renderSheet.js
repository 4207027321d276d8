import { initWasm, Resvg } from '@resvg/resvg-wasm';
import { PNG } from 'pngjs';
import { readPackageFile } from '../readPackageFile.js';
import { createCamera } from './camera.js';
import { drawOverlay, drawText } from './overlay.js';
import { rasterizeMeshes } from './rasterize.js';

const SCALE_BAR_METRES = 0.02;
const FONT_PATH = '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';

const wasmInitialization = initWasm(readPackageFile('@resvg/resvg-wasm/index_bg.wasm'));

function drawTile(view, scene, sizePx) {
  const camera = createCamera(view, sizePx);
  const { pixels, depths } = rasterizeMeshes(scene.meshes, camera);
  const image = PNG.sync.write(
    { width: sizePx, height: sizePx, data: Buffer.from(pixels.buffer) },
    { deflateLevel: 1, filterType: 0 },
  );
  const scaleBarPx = SCALE_BAR_METRES * camera.pixelsPerMetre;
  return `<image width="${sizePx}" height="${sizePx}" href="data:image/png;base64,${image.toString('base64')}"/>
    ${drawOverlay(scene, camera, depths)}
    ${drawText(view.name ?? '', 8, 18)}
    <path d="M8 ${sizePx - 8}h${scaleBarPx}" stroke="white" stroke-width="2"/>
    ${drawText(`${SCALE_BAR_METRES * 100} cm`, 8, sizePx - 14)}
    <rect width="${sizePx}" height="${sizePx}" fill="none" stroke="black"/>`;
}

/** Returns a PNG with one square tile of `scene` (`{ meshes, markers, polylines }`) for each view. */
export async function renderSheet(views, scene, tileSizePx) {
  const columnCount = Math.ceil(Math.sqrt(views.length));
  const rowCount = Math.ceil(views.length / columnCount);
  const tiles = views.map((view, viewIndex) => {
    const x = (viewIndex % columnCount) * tileSizePx;
    const y = Math.floor(viewIndex / columnCount) * tileSizePx;
    return `<svg x="${x}" y="${y}" width="${tileSizePx}" height="${tileSizePx}">${drawTile(view, scene, tileSizePx)}</svg>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${columnCount * tileSizePx}" height="${rowCount * tileSizePx}">${tiles.join('')}</svg>`;

  await wasmInitialization;
  return new Resvg(svg, { font: { fontBuffers: [readPackageFile(FONT_PATH)] } }).render().asPng();
}
