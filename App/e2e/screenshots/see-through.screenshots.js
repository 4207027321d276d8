import { test } from './fixtures.js';

test('see-through', async ({ page, t, capture }) => {
  const tapControl = (role, name) => page.getByRole(role, { name, exact: true }).tap();
  await page.goto('/atlas');
  await page.waitForTimeout(6000);
  await page.getByLabel(t('viewer:toolbar.seeThrough'), { exact: true }).tap();
  await page.waitForTimeout(3000);
  await capture('see-through-organs');

  await tapControl('tab', t('seeThrough:tab.pathways'));
  await tapControl('switch', t('seeThrough:pathwayLabel', { meridian: t('atlas:meridian.LU') }));
  await capture('see-through-lung-pathway');

  await tapControl('button', t('seeThrough:showAll'));
  await capture('see-through-all-pathways');
});
