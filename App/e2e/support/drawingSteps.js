import { drag } from './viewport.js';

/** Returns a point on the trunk in the first view, `offsetX` and `offsetY` dp from its middle. */
export async function getTrunkPoint(page, offsetX, offsetY) {
  const scene = await page.getByTestId('atlas-scene').boundingBox();
  const panel = page.getByTestId('docked-panel');
  const panelBox = (await panel.isVisible()) ? await panel.boundingBox() : null;
  const left = panelBox ? panelBox.x + panelBox.width : scene.x;
  return {
    x: (left + scene.x + scene.width) / 2 + offsetX,
    y: scene.y + scene.height * 0.36 + offsetY,
  };
}

/** Draws across the trunk, `offsetY` dp from its middle, with the pen colour named `colorName`. */
export async function drawStroke(page, colorName, offsetY) {
  await page.getByRole('radio', { name: colorName }).tap();
  await drag(page, await getTrunkPoint(page, -35, offsetY), await getTrunkPoint(page, 35, offsetY));
}
