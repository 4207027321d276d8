import {
  enableSeeThrough,
  findLiverPixels,
  getMedianPoint,
  tapControl,
} from '../support/seeThroughSteps.js';
import { openViewer } from '../support/viewport.js';
import { test } from './fixtures.js';

test('see-through', async ({ page, t, capture }) => {
  await openViewer(page);
  const layersButton = page.getByRole('button', { name: t('viewer:layers.title'), exact: true });
  if (await layersButton.isVisible()) await layersButton.tap();
  await tapControl(page, 'button', t('viewer:layers.clear'));
  await tapControl(page, 'button', t('close'));

  const image = await enableSeeThrough(page, t('viewer:toolbar.seeThrough'));
  await capture('see-through-organs');

  const { x, y } = getMedianPoint(findLiverPixels(image));
  await page.touchscreen.tap(x, y);
  const callout = page.getByRole('group', { name: t('seeThrough:organ.liver'), exact: true });
  await callout.waitFor();
  await capture('see-through-organ-callout');
  await callout.getByRole('button', { name: t('close') }).tap();

  await tapControl(page, 'tab', t('seeThrough:tab.pathways'));
  await tapControl(
    page,
    'switch',
    t('seeThrough:pathwayLabel', { meridian: t('atlas:meridian.LU') }),
  );
  await capture('see-through-lung-pathway');
});
