import { test } from './fixtures.js';

async function openDate(page, date) {
  await page.goto('/yunqi');
  await page.getByRole('textbox').fill(date);
  await page.getByRole('textbox').blur();
}

function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('yunqi year', async ({ page, t, capture }) => {
  await openDate(page, '2027-01-10');
  await capture('yunqi-two-years');

  const tabs = page.getByRole('tablist', { name: t('yunqi:tab.label') });
  await scrollToTop(tabs);
  await capture('yunqi-six-qi');

  await scrollToTop(page.getByText(t('yunqi:reading.sectionTitle', { year: 2026 })));
  await capture('yunqi-readings');

  await openDate(page, '2039-04-03');
  await capture('yunqi-boundary-day');

  for (const tab of ['movement', 'pattern']) {
    await tabs.getByRole('tab', { name: t(`yunqi:tab.${tab}`) }).tap();
    await scrollToTop(tabs);
    await capture(`yunqi-${tab}`);
  }
});

test('yunqi derivation and sixty years', async ({ page, t, capture }) => {
  await openDate(page, '2026-06-01');
  await page.getByRole('tab', { name: t('yunqi:view.derivation') }).tap();
  await capture('yunqi-derivation');

  await page.getByRole('tab', { name: t('yunqi:view.sixtyYears') }).tap();
  await capture('yunqi-sixty-years');

  await page.getByRole('checkbox', { name: t('yunqi:term.tianfu.name'), exact: true }).tap();
  await capture('yunqi-sixty-years-filtered');
});

test('yunqi options', async ({ page, t, capture }) => {
  await openDate(page, '2026-06-01');
  await page.getByRole('button', { name: t('yunqi:options.title') }).tap();
  await capture('yunqi-options');
});

test('yunqi glossary', async ({ page, t, capture }) => {
  await openDate(page, '2026-06-01');
  await page.getByRole('button', { name: t('yunqi:glossary.title') }).tap();
  await capture('yunqi-glossary');
});

test('yunqi invalid date', async ({ page, capture }) => {
  await openDate(page, '2025-02-30');
  await capture('yunqi-invalid-date');
});
