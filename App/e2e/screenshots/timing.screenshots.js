import { test } from './fixtures.js';

test('timing', async ({ page, t, capture }) => {
  const getField = (key) => page.getByRole('textbox', { name: t(key), exact: true });
  const getButton = (key) => page.getByRole('button', { name: t(key), exact: true });

  await page.goto('/timing?location=denied');
  await getField('dateField:label').fill('2024-06-01');
  await getField('timing:time.label').fill('12:00');
  await capture('timing-estimate');

  await getButton('timing:location.enterLongitude').tap();
  await getButton('timing:location.useDevice').tap();
  await capture('timing-location-denied');

  await getField('timing:longitude.label').fill('116.4W');
  await capture('timing-location-swapped');

  await getButton('timing:location.chooseCity').tap();
  await capture('timing-cities');
  await page.getByRole('button', { name: /Beijing|北京/ }).tap();
  await getButton('done').tap();
  await capture('timing');

  await page.getByTestId('method-nazi').scrollIntoViewIfNeeded();
  await capture('timing-methods');

  await page.getByTestId('hour-11').scrollIntoViewIfNeeded();
  await capture('timing-day-table');

  await page.getByTestId('method-linggui').getByRole('button').first().tap();
  await capture('timing-point-detail');
  await getButton('close').tap();

  await getField('timing:time.label').fill('23:13');
  await capture('timing-next-day');

  await getField('dateField:label').fill('1599-06-01');
  await capture('timing-invalid-date');
});

test('date field', async ({ page, t, capture }) => {
  await page.goto('/timing');
  await page.getByRole('textbox', { name: t('dateField:label') }).fill('2024-06-01');
  await page.getByRole('button', { name: t('dateField:openCalendar') }).tap();
  await capture('calendar-days');

  await page.getByRole('button', { name: t('dateField:chooseYear', { title: '' }) }).tap();
  await capture('calendar-years');
});
