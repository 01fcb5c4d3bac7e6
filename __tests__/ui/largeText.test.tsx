import { render, screen, within } from '@testing-library/react-native';
import Languages from 'lucide-react-native/icons/languages';
import { Dimensions } from 'react-native';

import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Paragraph } from '@/components/ui/Paragraph';

function setFontScale(fontScale) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale } });
}

function renderRow(fontScale) {
  setFontScale(fontScale);
  render(<ListRow icon={Languages} title="Language" value="System" />);
}

function findTitleColumn() {
  let ancestor = screen.getByText('Language');
  while (ancestor.type !== 'View') ancestor = ancestor.parent;
  return ancestor;
}

test.each([
  [1, 0],
  [2, 1],
])("at a font scale of %d, a row's title column holds %d values", (fontScale, expectedCount) => {
  renderRow(fontScale);

  expect(within(findTitleColumn()).queryAllByText('System')).toHaveLength(expectedCount);
});

test.each([
  [1, 1],
  [2, 0],
])('at a font scale of %d, a row shows %d leading icons', (fontScale, expectedCount) => {
  renderRow(fontScale);

  expect(screen.UNSAFE_queryAllByType(IconCircle)).toHaveLength(expectedCount);
});

test.each([
  [1, 'First.\nSecond.'],
  [2, 'First. Second.'],
])('at a font scale of %d, a paragraph reads %j', (fontScale, expectedText) => {
  setFontScale(fontScale);

  render(<Paragraph>{'First.\nSecond.'}</Paragraph>);

  expect(screen.getByText(/First/).children).toEqual([expectedText]);
});
