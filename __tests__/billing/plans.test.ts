import { listPurchasablePlans } from '@/domain/plans';
import { listPrefectures } from '@/domain/prefectures';

test.each([
  ['no subscription', null, ['prefecture', 'all']],
  ['a prefecture subscription', { store: 'apple', scope: 'prefecture' }, ['all']],
  ['an all-prefecture subscription', { store: 'apple', scope: 'all' }, []],
  ["the other store's subscription", { store: 'google', scope: 'prefecture' }, []],
])('lists the purchasable plans with %s', (_title, subscription, expectedPlans) => {
  expect(listPurchasablePlans(subscription, 'apple')).toEqual(expectedPlans);
});

test("merges Hokkaido's two regions into one prefecture", () => {
  const regions = [
    { prefectureCode: 1, name: '北海道（道北・道東）', nameEn: 'Hokkaido North/East' },
    { prefectureCode: 1, name: '北海道（道央・道南）', nameEn: 'Hokkaido Central/South' },
    { prefectureCode: 2, name: '青森県', nameEn: 'Aomori' },
  ];
  const stations = [{ prefectureCode: 1 }, { prefectureCode: 1 }, { prefectureCode: 2 }];

  expect(listPrefectures({ regions, stations })).toEqual([
    { code: 1, name: '北海道', nameEn: 'Hokkaido', stationCount: 2 },
    { code: 2, name: '青森県', nameEn: 'Aomori', stationCount: 1 },
  ]);
});
