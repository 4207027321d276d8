import { expect, test } from './support/fixtures.js';

const QI_AND_MOVEMENT_SEGMENT_COUNT = 22;

async function openDate(page, date) {
  await page.goto('/yunqi');
  await page.getByRole('textbox').fill(date);
}

async function getWheelBox(page) {
  const wheel = page.getByTestId('wheel-rings');
  await wheel.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  return wheel.boundingBox();
}

async function dragTouch(page, start, end) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [start]);
  for (const fraction of [0.01, 0.25, 0.5, 0.75, 1]) {
    await dispatchTouch('touchMove', [
      { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction },
    ]);
  }
  await dispatchTouch('touchEnd', []);
}

/** Returns each wheel label with whether it fits its arc. No two arcs share any area. */
async function measureWheelLabels(page) {
  await page.evaluate(() => document.fonts.ready);
  return page.locator('[data-testid="wheel-rings"] textPath').evaluateAll((labels) =>
    labels.map((label) => {
      const arc = document.getElementById(label.href.baseVal.slice(1));
      const context = document.createElement('canvas').getContext('2d');
      const { fontSize, fontFamily } = getComputedStyle(label);
      context.font = `${fontSize} ${fontFamily}`;
      const textWidth = context.measureText(label.textContent).width;
      return { text: label.textContent, isFitting: textWidth < arc.getTotalLength() };
    }),
  );
}

test('acceptance check 10: a date near the year boundary shows two year cards', async ({
  page,
}) => {
  await openDate(page, '2025-06-01');
  const cards = page.getByTestId('year-card');
  await expect(cards).toHaveCount(1);

  await page.getByRole('textbox').fill('2025-01-10');

  await expect(cards).toHaveText([
    /甲辰.*20 Jan 2024 –\s20 Jan 2025/,
    /乙巳.*20 Jan 2025 –\s20 Jan 2026/,
  ]);
  await expect(cards.first()).toContainText('In effect');

  await cards.last().tap();

  await expect(page.getByRole('img', { name: /Wheel of the year 2025/ })).toBeVisible();
});

test('tapping a wheel segment selects its step', async ({ page }) => {
  await openDate(page, '2026-10-01');
  const { x, y, width } = await getWheelBox(page);

  await page.touchscreen.tap(x + width / 2, y + width * 0.14);

  await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName(/^Third step/);
});

test('dragging the marker to the top of the wheel sets the summer solstice', async ({ page }) => {
  await openDate(page, '2026-10-01');
  const wheelBox = await getWheelBox(page);
  const markerBox = await page.getByRole('slider', { name: 'Date marker' }).boundingBox();

  await dragTouch(
    page,
    { x: markerBox.x + markerBox.width / 2, y: markerBox.y + markerBox.height / 2 },
    { x: wheelBox.x + wheelBox.width / 2, y: wheelBox.y + wheelBox.width * 0.1 },
  );

  await expect(page.getByRole('textbox')).toHaveValue(/2[012] Jun 2026/);
});

test('the whole wheel is in view without scrolling, also below two year cards', async ({
  page,
}) => {
  await openDate(page, '2027-01-10');

  await expect(page.getByTestId('wheel-rings')).toBeInViewport({ ratio: 1 });
});

test('an option survives a restart', async ({ page }) => {
  await page.goto('/yunqi');
  await page.getByRole('button', { name: 'Calculation options' }).tap();
  await page.getByRole('tab', { name: 'Beijing time' }).tap();
  await page.getByRole('button', { name: 'Close' }).last().tap();
  await expect(page.getByText('Calculation options')).toBeHidden();

  await page.reload();

  await expect(page.getByText('Dates in Beijing time (UTC+8)')).toBeVisible();
});

for (const locale of ['en-US', 'zh-CN']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('no wheel label overlaps another', async ({ page, isWide }) => {
      if (!isWide) await page.setViewportSize({ width: 360, height: 640 });
      await page.goto('/yunqi');

      // Six consecutive years put each qi and each movement into every position.
      for (let year = 2024; year < 2030; year += 1) {
        await page.getByRole('textbox').fill(`${year}-06-01`);
        await expect(page.getByRole('img', { name: String(year) })).toBeVisible();
        const labels = await measureWheelLabels(page);

        expect(labels.length).toBeGreaterThan(QI_AND_MOVEMENT_SEGMENT_COUNT);
        expect(labels.filter(({ isFitting }) => !isFitting)).toEqual([]);
      }
    });
  });
}
