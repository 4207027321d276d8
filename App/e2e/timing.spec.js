import { expect, test } from './support/fixtures.js';

const EXPECTED_POINT_CODES = { linggui: 'SI3', feiteng: 'SP4', najia: 'GB41', nazi: 'HT7' };

function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

async function enterDateTime(page) {
  await getField(page, 'Date').fill('2024-06-01');
  await getField(page, 'Time').fill('12:00');
}

test('acceptance check 8: a typed longitude gives all four methods when location is denied', async ({
  page,
}) => {
  await page.goto('/timing?location=denied');
  await page.getByRole('button', { name: 'Enter longitude' }).tap();
  await page.getByRole('button', { name: 'Use device location' }).tap();
  await expect(page.getByText('Location permission was denied')).toBeVisible();

  await getField(page, 'Longitude').fill('116.4');
  await getField(page, 'UTC offset').fill('UTC+8');
  await enterDateTime(page);

  await expect(page.getByTestId('true-solar-time')).toHaveText('11:48');
  for (const [methodId, pointCode] of Object.entries(EXPECTED_POINT_CODES)) {
    const card = page.getByTestId(`method-${methodId}`);
    await expect(card.getByRole('button').first()).toContainText(pointCode);
    await expect(card).toContainText('For reference');
  }
});

test('acceptance check 9: the year 1599 gives an inline error and no result', async ({ page }) => {
  await page.goto('/timing');
  await expect(page.getByTestId('true-solar-time')).toBeVisible();

  await getField(page, 'Date').fill('1599-06-01');

  await expect(page.getByRole('alert')).toHaveText('The year must be from 1600 to 3000.');
  await expect(page.getByTestId('true-solar-time')).toBeHidden();
  await expect(page.getByTestId('method-linggui')).toBeHidden();
});

test('the chosen city survives a restart', async ({ page }) => {
  await page.goto('/timing');
  await page.getByRole('button', { name: 'Enter longitude' }).tap();
  await page.getByRole('button', { name: 'Choose a city' }).tap();
  await getField(page, 'Search cities').fill('kath');
  await page.getByRole('button', { name: /Kathmandu/ }).tap();
  await expect(getField(page, 'Search cities')).toBeHidden();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Location: Kathmandu · UTC+5:45' })).toBeVisible();
});

test('a point opens in place, and can be shown on the body', async ({ page }) => {
  await page.goto('/timing');
  await enterDateTime(page);

  await page.getByTestId('method-feiteng').getByRole('button', { name: /SP4/ }).tap();
  await expect(page.getByTestId('point-detail')).toContainText('公孙');
  await expect(page).toHaveURL(/timing/);

  await page.getByRole('button', { name: 'Show on body' }).tap();
  await expect(page).toHaveURL(/atlas/);
});

test('suggesting a correction for an open point keeps the chosen time', async ({ page }) => {
  await page.goto('/timing');
  await enterDateTime(page);
  await page.getByTestId('method-feiteng').getByRole('button', { name: /SP4/ }).tap();

  await page.getByRole('button', { name: 'Suggest a correction' }).tap();
  await expect(getField(page, 'Message')).toBeVisible();
  await expect(page.getByRole('button', { name: /公孙.*SP4/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).tap();

  await expect(getField(page, 'Date')).toHaveValue('1 Jun 2024');
});

test("the device's time zone uses the offset of the chosen date", async ({ page }) => {
  await page.goto('/timing');

  await getField(page, 'Date').fill('1988-08-02');
  await getField(page, 'Time').fill('12:00');

  // China kept daylight saving in the summer of 1988.
  await expect(page.getByTestId('true-solar-time')).toHaveText('10:54');
});

test.describe('when daylight saving changes', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a typed time that occurs twice says how it is read', async ({ page }) => {
    await page.goto('/timing');

    await getField(page, 'Date').fill('2024-11-03');
    await getField(page, 'Time').fill('1:30');

    await expect(page.getByText(/show this time twice. It is read as UTC−4/)).toBeVisible();
  });

  test('tapping an hour in the repeated time selects that hour', async ({ page }) => {
    await page.goto('/timing');
    await getField(page, 'Date').fill('2024-11-03');
    await getField(page, 'Time').fill('12:00');
    const secondHour = page.getByTestId('hour-1').getByRole('radio');

    await secondHour.tap();

    await expect(secondHour).toBeChecked();
  });
});
