import { drawStroke } from '../support/drawingSteps.js';
import { openViewer } from '../support/viewport.js';
import { test } from './fixtures.js';

const LONG_TITLE = '足阳明胃经 The stomach meridian on the chest and abdomen';

test('empty saved views', async ({ page, capture }) => {
  await page.goto('/saved');
  await page.getByRole('heading').first().waitFor();
  await capture('saved-empty');
});

test('drawing and saved views', async ({ page, t, capture }) => {
  const tapButton = (name) => page.getByRole('button', { name, exact: true }).last().tap();
  const title = page.getByRole('textbox');
  await openViewer(page);
  await page.getByRole('switch', { name: t('viewer:toolbar.draw') }).tap();
  await capture('draw-start');

  await drawStroke(page, t('drawing:color.red'), -20);
  await drawStroke(page, t('drawing:color.green'), 10);
  await page.getByRole('switch', { name: t('drawing:width.toggle') }).tap();
  await capture('draw-width');

  await tapButton(t('save'));
  await title.fill(LONG_TITLE.repeat(2));
  await capture('draw-save-invalid');
  await title.fill(LONG_TITLE);
  await tapButton(t('save'));
  await title.waitFor({ state: 'hidden' });
  await tapButton(t('done'));
  await capture('draw-saved');

  if (!(await page.getByRole('button', { name: t('viewer:toolbar.presets') }).isVisible())) {
    await tapButton(t('viewer:toolbar.more'));
  }
  await page.getByLabel(t('viewer:toolbar.presets')).or(page.getByRole('menuitem').first()).tap();
  await title.fill('Front');
  await capture('presets');
  await tapButton(t('savedViews:presets.save'));
  await title.waitFor({ state: 'hidden' });

  await page.goto('/saved');
  await page.getByTestId('thumbnail').first().waitFor();
  await capture('saved-grid');
  await tapButton(t('savedViews:actions', { title: 'Front' }));
  await capture('saved-menu');
  await page.getByRole('menuitem', { name: t('delete') }).tap();
  await capture('saved-delete');
});
