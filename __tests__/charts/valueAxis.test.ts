import fastCheck from 'fast-check';

import {
  getValueDomain,
  getValueTicks,
  MAX_VALUE_TICK_COUNT,
} from '@/components/charts/geometry/valueAxis';

import { createBarLayer, createLineLayer, createDailyValuesArbitrary } from './fixtures';

fastCheck.configureGlobal({ seed: 1 });

describe('getValueDomain', () => {
  it('contains every value', () => {
    fastCheck.assert(
      fastCheck.property(createDailyValuesArbitrary(-45, 20_000), (values) => {
        const [minimum, maximum] = getValueDomain([createLineLayer(values)]);
        return values.every((value) => value === null || (value > minimum && value < maximum));
      }),
    );
  });

  it('starts at zero for bars', () => {
    fastCheck.assert(
      fastCheck.property(
        createDailyValuesArbitrary(0, 900),
        (values) => getValueDomain([createBarLayer(values)])[0] === 0,
      ),
    );
  });

  it('stays below zero when every temperature is negative', () => {
    expect(getValueDomain([createLineLayer([-18, -9.5, -12])])[1]).toBeLessThan(0);
  });

  it('contains a threshold that the series never reaches', () => {
    const [, maximum] = getValueDomain([
      createLineLayer([0, 12]),
      { kind: 'threshold', value: 20_000, color: 'green', label: '', labelPlacement: 'above' },
    ]);
    expect(maximum).toBeGreaterThan(20_000);
  });

  it('contains both edges of a band', () => {
    const [minimum, maximum] = getValueDomain([
      { kind: 'band', lowerValues: [-30], upperValues: [80], color: 'red', opacity: 1 },
    ]);
    expect([minimum < -30, maximum > 80]).toEqual([true, true]);
  });
});

describe('getValueTicks', () => {
  const domainArbitrary = fastCheck
    .oneof(createDailyValuesArbitrary(-45, 45), createDailyValuesArbitrary(-8_000, 30_000))
    .map((values) => getValueDomain([createLineLayer(values)]));

  it('gives a few ticks for any series', () => {
    fastCheck.assert(
      fastCheck.property(domainArbitrary, (domain) => {
        const tickCount = getValueTicks(domain).length;
        return tickCount >= 2 && tickCount <= MAX_VALUE_TICK_COUNT;
      }),
    );
  });

  it('keeps every tick inside the domain', () => {
    fastCheck.assert(
      fastCheck.property(domainArbitrary, (domain) =>
        getValueTicks(domain).every((tick) => tick >= domain[0] && tick <= domain[1]),
      ),
    );
  });

  it('steps by 1, 2 or 5 times a power of ten', () => {
    fastCheck.assert(
      fastCheck.property(domainArbitrary, (domain) => {
        const [first = NaN, second = NaN] = getValueTicks(domain);
        return /^[125]0*$/.test(String(second - first));
      }),
    );
  });

  it('includes zero when the domain crosses it', () => {
    expect(getValueTicks([-12.4, 7.9])).toEqual([-10, -5, 0, 5]);
  });
});
