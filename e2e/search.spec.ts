import { addDays, getJapanDate } from '@/domain/calendar';

import { API_URL } from './support/addresses';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { restartOffline } from './support/savedSimulations';

const LAST_MONTH = addDays(`${getJapanDate(Date.now()).slice(0, 7)}-01`, -1).slice(0, 7);

async function pickRange(app: Device, startDate: string, endDate: string) {
  await app.pickDate('Start', startDate);
  await app.pickDate('End', endDate);
}

async function fetchRange(app: Device, startDate: string, endDate: string) {
  await app.press(/^Weather search/);
  await pickRange(app, startDate, endDate);
  await app.press('Fetch');
  await expect(app.page.getByTestId('search-chart')).toBeVisible();
}

test('a trial visitor sees ten days of the trial station as a line and as rows', async ({
  app,
  page,
}) => {
  const [from, to] = [`${LAST_MONTH}-01`, `${LAST_MONTH}-10`];
  const response = await page.request.get(`${API_URL}/observations`, {
    params: { stationId: 'demo-yokohama', from, to },
  });
  const { meanC } = await response.json();

  await app.open({ start: 'welcome' });
  await app.press('Try without an account');
  await fetchRange(app, from, to);
  await expect(page.getByTestId('line-solid')).toBeVisible();
  await app.press('Table', 'tab');
  await expect(page.getByTestId('table-row')).toContainText(
    meanC.map((mean) => mean?.toFixed(1).replace('-', '−') ?? '—'),
  );
  await expect(page.getByTestId('table-row')).toHaveCount(10);
});

test('an end before the start shows an inline error and disables Fetch', async ({ app }) => {
  await app.open();
  await app.press(/^Weather search/);
  await pickRange(app, `${LAST_MONTH}-10`, `${LAST_MONTH}-09`);
  await expect(app.getText('The end can’t be before the start')).toBeVisible();
  await expect(app.getControl('Fetch')).toBeDisabled();
});

test('a search repeated offline shows its data with a cached-at label', async ({ app, page }) => {
  await app.open();
  await fetchRange(app, '2024-07-01', '2024-07-10');
  await app.setOffline(true);
  await app.press('Fetch');
  await expect(app.getText(/cached at/)).toBeVisible();
  await expect(page.getByTestId('line-solid')).toBeVisible();
});

test('a search repeated after a cold start offline shows the same summary', async ({
  app,
  page,
}) => {
  await app.open({ now: '2026-08-26T03:00:00Z' });
  await fetchRange(app, '2024-07-01', '2024-07-10');
  await app.press('Table', 'tab');
  const summaryText = await page.getByTestId('table-summary').textContent();

  await restartOffline(app, '2026-08-27T03:00:00Z');
  await fetchRange(app, '2024-07-01', '2024-07-10');
  await app.press('Table', 'tab');

  await expect(app.getText(/cached at 26 Aug/)).toBeVisible();
  await expect(page.getByTestId('table-summary')).toHaveText(summaryText);
});

test('the exported file has a byte order mark, CRLF line ends and one line per day', async ({
  app,
}) => {
  await app.open();
  await fetchRange(app, '2024-02-27', '2024-03-01');
  expect(await app.exportCsv('Export CSV')).toMatch(
    /^\uFEFFStation,Yokohama[^]*\(°C\)\r\n(2024-\d\d-\d\d,-?[\d.]*\r\n){4}Mean/,
  );
});

test('a long table pins its header and mounts only the rows near the window', async ({
  app,
  page,
}) => {
  await app.open();
  await fetchRange(app, '2024-01-01', '2024-12-31');
  await app.press('Table', 'tab');
  await page.getByTestId('table-row').first().hover();
  await page.mouse.wheel(0, 6000);
  await expect(page.getByTestId('pinned-table-header')).toBeInViewport();
  expect(await page.getByTestId('table-row').count()).toBeLessThan(80);
});

test('a shorter search replaces the rows of a long table', async ({ app, page }) => {
  await app.open();
  await fetchRange(app, '2024-01-01', '2024-12-31');
  await app.press('Table', 'tab');
  await app.press('Last 7 days');
  await expect(page.getByTestId('table-row')).toHaveCount(7);
  await expect(page.getByTestId('pinned-table-header')).toHaveCount(0);
});

test('a narrow window still shows both values of a row', async ({ app, page }) => {
  await page.setViewportSize({ width: 280, height: 844 });
  await app.open();
  await fetchRange(app, '2024-07-01', '2024-07-01');
  await app.press('Max / min', 'radio');
  await app.press('Table', 'tab');
  await expect(
    page
      .getByTestId('table-row')
      .getByText(/^\d+\.\d$/)
      .filter({ visible: true }),
  ).toHaveCount(2);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, viewport: { width: 390, height: 700 } });

  /** Swipes from the chart's centre. Playwright's own touchscreen can only tap. */
  async function swipeChart({ page }: Device, distanceX: number, distanceY: number) {
    const { x: left, y: top, width, height } = await page.getByTestId('search-chart').boundingBox();
    const session = await page.context().newCDPSession(page);
    const getPoint = (progress: number) => ({
      x: left + width / 2 + distanceX * progress,
      y: top + height / 2 + distanceY * progress,
    });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [getPoint(0)],
    });
    for (let step = 1; step <= 10; step += 1) {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [getPoint(step / 10)],
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  test('a horizontal drag moves the readout', async ({ app, page }) => {
    await app.open();
    await fetchRange(app, '2024-07-01', '2024-07-10');
    await swipeChart(app, -155, 0);
    await expect(page.getByTestId('chart-readout')).toContainText('Mon 1 Jul 2024');
  });

  test('a vertical drag on the chart scrolls the screen instead', async ({ app, page }) => {
    await app.open();
    await fetchRange(app, '2024-07-01', '2024-07-10');
    await swipeChart(app, 0, -300);
    await expect(app.getControl('Export CSV')).toBeInViewport();
    await expect(page.getByTestId('chart-cursor')).toHaveCount(0);
  });
});
