import { screen } from '@testing-library/react-native';

import { STATION_IDS, TEST_EMAILS } from '@/dev/fakeApi';

import { openDetail, renderAccount } from '../saved/savedApp';
import { pressControl, renderApp } from '../support/renderApp';

const EXPLANATION = /^Ebina is now your station/;

async function chooseEbina() {
  await pressControl(/^Station: /);
  await pressControl(/^Kanagawa,/);
  await pressControl(/^Ebina,/);
}

test('a choice from a saved simulation explains that the simulation keeps its station', async () => {
  await renderAccount([{ name: 'Plot A', stationId: STATION_IDS.yokohama }]);
  await openDetail('Plot A');

  await chooseEbina();

  expect(screen.getByText(EXPLANATION)).toBeOnTheScreen();
});

test('a choice from Home needs no explanation', async () => {
  await renderApp({ email: TEST_EMAILS.all });

  await chooseEbina();

  expect(screen.queryByText(EXPLANATION)).toBeNull();
});
