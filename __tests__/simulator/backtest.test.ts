import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { scoreYear } from '@/benchmarks/backtest/forecasts';
import { readStationWeather } from '@/benchmarks/backtest/readWeather';
import { listDates, MONTH_DAYS } from '@/domain/calendar';

import { createWeather } from '../domain/weatherFixtures';

/** The normal is 10. */
function createRecord(startDate, endDate, getMean) {
  return createWeather(listDates({ startDate, endDate }).map(getMean), { startDate });
}

describe('scores', () => {
  test('in a steadily warmer climate the normals are late and the ensemble is exact', () => {
    const [score] = scoreYear(
      createRecord('2000-01-01', '2020-12-31', () => 12.5),
      2020,
      1,
    );
    expect(score).toEqual({ year: 2020, normalsError: 8, ensembleError: 0, isInRange: true });
  });

  test('a warm spell that starts on the forecast date is not foreseen', () => {
    const record = createRecord('2000-01-01', '2020-12-31', (date) =>
      date >= '2020-03-01' ? 20 : 10,
    );
    expect(scoreYear(record, 2020, 1)[0]).toMatchObject({ ensembleError: 20, isInRange: false });
  });

  test('a year whose outcomes were not observed has no scores', () => {
    expect(
      scoreYear(
        createRecord('2000-01-01', '2020-03-10', () => 10),
        2020,
        1,
      ),
    ).toEqual([]);
  });

  test('a station with fewer than 15 earlier years has no scores', () => {
    expect(
      scoreYear(
        createRecord('2010-01-01', '2020-12-31', () => 10),
        2020,
        1,
      ),
    ).toEqual([]);
  });
});

describe('input files', () => {
  let directory;

  function writeFiles(observationLines) {
    const normalLines = [
      'station_id,month_day,mean_c',
      ...MONTH_DAYS.map((monthDay) => `1,${monthDay},10`),
    ];
    for (const [kind, lines] of [
      ['observations', observationLines],
      ['normals', normalLines],
    ]) {
      mkdirSync(join(directory, kind));
      writeFileSync(join(directory, kind, '1.csv'), lines.join('\n'));
    }
  }

  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'backtest-'));
  });

  afterEach(() => rmSync(directory, { recursive: true }));

  test('an empty cell and an absent row are missing days', () => {
    writeFiles([
      'date,station_id,mean_c',
      '2020-01-01,1,-1.5',
      '2020-01-02,1,',
      '2020-01-04,1,0.0',
    ]);
    expect(readStationWeather(directory)[0].observations.meanC).toEqual([-1.5, null, null, 0]);
  });

  test('a value that is not a number is refused with its file and date', () => {
    writeFiles(['station_id,date,mean_c', '1,2020-01-01,warm']);
    expect(() => readStationWeather(directory)).toThrow(
      /1\.csv: invalid mean_c "warm" on 2020-01-01/,
    );
  });
});
