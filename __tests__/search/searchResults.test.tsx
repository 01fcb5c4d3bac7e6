import { screen } from '@testing-library/react-native';

import { STATION_IDS } from '@/dev/fakeApi';

import { dragChart, getReadoutText, layOutChart } from '../charts/renderChart';
import { pressControl, renderApp } from '../support/renderApp';
import { fetchRange, openSearch, openSearchAt, showTableRows } from './openSearch';

const CHART_ID = 'search-chart';

describe('trial search from a fresh install', () => {
  async function searchFirstTenDaysOfLastMonth() {
    const app = await renderApp({ start: 'welcome' });
    await pressControl('Try without an account');
    await pressControl(/^Weather search/);
    await fetchRange('2026-07-01', '2026-07-10');
    return app;
  }

  it("lists the trial station's ten days", async () => {
    const { api } = await searchFirstTenDaysOfLastMonth();
    const { meanC } = api.getObservations(STATION_IDS.yokohama, {
      startDate: '2026-07-01',
      endDate: '2026-07-10',
    });
    const values = (await showTableRows()).map((row) =>
      Number(row.props['aria-label'].split(' ').at(-1)),
    );
    expect(values).toEqual(meanC);
  });

  it('draws one line through the ten days', async () => {
    await searchFirstTenDaysOfLastMonth();
    expect(layOutChart(CHART_ID).getByTestId('line-solid').props.d.match(/[ML]/g)).toHaveLength(10);
  });
});

describe('graph', () => {
  it.each([
    ['Max / min', 'line-solid', 2],
    ['Precip.', 'bars', 1],
    ['Sunshine', 'bars', 1],
    ['Mean', 'line-dotted', 1],
  ])('draws %s with %s × %i', async (dataType, shapeId, expectedCount) => {
    await openSearch();
    await pressControl(dataType, 'radio');
    await pressControl('Fetch');
    expect(layOutChart(CHART_ID).getAllByTestId(shapeId)).toHaveLength(expectedCount);
  });

  it('reads out a dragged day with its normal', async () => {
    const { api } = await openSearch({ columns: { maxC: [31.6, 30], minC: [24.2, 23] } });
    api.setNormals(STATION_IDS.yokohama, { maxC: 28, minC: 21 });
    await pressControl('Max / min', 'radio');
    await fetchRange('2026-07-01', '2026-07-02');
    await pressControl('Fetch');
    layOutChart(CHART_ID);
    dragChart(CHART_ID, [0]);
    expect(getReadoutText(CHART_ID)).toBe('Wed 1 Jul, 31.6 / 24.2 °C, Normal 28.0 / 21.0');
  });

  it('summarises itself to a screen reader', async () => {
    await openSearch({ columns: { meanC: [10, null, 20] } });
    await fetchRange('2026-07-01', '2026-07-03');
    expect(screen.getByTestId(CHART_ID)).toHaveAccessibleName(
      'Mean temperature chart, 1 – 3 Jul. Mean temperature from 10.0 to 20.0 °C. 1 day missing.',
    );
  });

  it('says through which date the figures are observed', async () => {
    await openSearch({ columns: { meanC: [10, 20, null] } });
    await fetchRange('2026-07-01', '2026-07-03');
    expect(screen.getByText('1 – 3 Jul: 2 days observed, through 2 Jul')).toBeOnTheScreen();
  });

  it('says that a period has no observations', async () => {
    await openSearch({ columns: { meanC: [null, null] } });
    await fetchRange('2026-07-01', '2026-07-02');
    expect(screen.getByText('No observations in this period')).toBeOnTheScreen();
  });

  it('draws a station without normals without the dotted line', async () => {
    await openSearchAt(STATION_IDS.hachioji);
    await pressControl('Fetch');
    expect(
      layOutChart(CHART_ID)
        .getAllByTestId(/^line-/)
        .map((line) => line.props.testID),
    ).toEqual(['line-solid']);
  });

  it('says that a station does not observe sunshine', async () => {
    await openSearchAt(STATION_IDS.miura);
    await pressControl('Sunshine', 'radio');
    await pressControl('Fetch');
    expect(screen.getByText('Not observed at this station')).toBeOnTheScreen();
  });
});

describe('last-year overlay', () => {
  it("reads out last year's value of the same day", async () => {
    const { api } = await openSearch();
    api.setObservations(STATION_IDS.yokohama, '2025-07-02', { meanC: [12.3] });
    await fetchRange('2026-07-01', '2026-07-02');
    await pressControl('Overlay last year', 'checkbox');
    expect(getReadoutText(CHART_ID)).toContain('Last year 12.3');
  });

  it('disappears when it is switched off', async () => {
    await openSearch();
    await pressControl('Fetch');
    await pressControl('Overlay last year', 'checkbox');
    await pressControl('Overlay last year', 'checkbox');
    expect(layOutChart(CHART_ID).queryByTestId('line-thin')).toBeNull();
  });

  it('says that last year has no observations', async () => {
    await openSearch({
      arrange: ({ api }) => api.setStoredRange(STATION_IDS.yokohama, { startDate: '2026-01-01' }),
    });
    await pressControl('Fetch');
    await pressControl('Overlay last year', 'checkbox');
    expect(screen.getByText('No observations for these days last year')).toBeOnTheScreen();
  });

  it('keeps the chart when last year fails to load', async () => {
    const { api } = await openSearch();
    await pressControl('Fetch');
    api.failRoute('GET /observations');
    await pressControl('Overlay last year', 'checkbox');
    expect(screen.getByText('Couldn’t load last year')).toBeOnTheScreen();
    expect(screen.getByTestId(CHART_ID)).toBeOnTheScreen();
  });
});

describe('table', () => {
  async function showColumn(meanC) {
    await openSearch({ columns: { meanC } });
    await fetchRange('2026-07-01', `2026-07-0${meanC.length}`);
    return showTableRows();
  }

  it.each([
    ['a missing day', null, '—'],
    ['zero', 0, '0.0'],
    ['a value that rounds to zero from below', -0.04, '0.0'],
  ])('shows %s', async (_, value, expectedText) => {
    const [row] = await showColumn([value]);
    expect(row).toHaveTextContent(`Wed 1 Jul${expectedText}`);
  });

  it('averages over the observed days and says how many they are', async () => {
    await showColumn([10, null, 20]);
    expect(screen.getByTestId('table-summary')).toHaveTextContent('Mean (2 of 3 days)15.0');
  });

  it('has no mean when every day is missing', async () => {
    await showColumn([null, null]);
    expect(screen.getByTestId('table-summary')).toHaveTextContent('Mean (0 of 2 days)—');
  });

  it('totals precipitation', async () => {
    await openSearch({ columns: { precipMm: [12.5, 0, 31] } });
    await pressControl('Precip.', 'radio');
    await fetchRange('2026-07-01', '2026-07-03');
    await showTableRows();
    expect(screen.getByTestId('table-summary')).toHaveTextContent('Total43.5');
  });

  it('shows the year of a date outside this year', async () => {
    await openSearch();
    await fetchRange('2025-12-31', '2026-01-01');
    const labels = (await showTableRows()).map((row) => row.props['aria-label'].split(',')[0]);
    expect(labels).toEqual(['Wed 31 Dec 2025', 'Thu 1 Jan']);
  });
});

describe('CSV export', () => {
  it('shares the table under its station, period and method', async () => {
    const { adapters } = await openSearch({ columns: { meanC: [-1.5, null, 0] } });
    await fetchRange('2026-07-01', '2026-07-03');
    await pressControl('Export CSV');
    expect(adapters.fileSharing.shareCsv).toHaveBeenCalledWith({
      fileName: 'minoribi_mean_2026-07-01_2026-07-03.csv',
      content: [
        `\uFEFFStation,Yokohama,${STATION_IDS.yokohama}`,
        'Period,2026-07-01,2026-07-03',
        'Data,Mean temperature',
        'Method,Mean of daily observations; missing days are left out',
        'Last observed,2026-07-03',
        '',
        'Date,Mean temperature (°C)',
        '2026-07-01,-1.5',
        '2026-07-02,',
        '2026-07-03,0',
        'Mean (2 of 3 days),-0.8',
        '',
      ].join('\r\n'),
    });
  });

  it('reports a failure of the share sheet', async () => {
    const { adapters } = await openSearch();
    adapters.fileSharing.shareCsv.mockRejectedValue(new Error('disk full'));
    await pressControl('Fetch');
    await pressControl('Export CSV');
    expect(screen.getByText('Couldn’t export the file. Please try again.')).toBeOnTheScreen();
  });
});
