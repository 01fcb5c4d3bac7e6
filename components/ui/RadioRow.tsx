import { playSelectionHaptic } from '@/utils/haptics';

import { RadioIndicator } from './RadioIndicator';
import { type RowContent, RowLayout } from './RowLayout';
import { Touchable } from './Touchable';

interface RadioRowProps extends RowContent {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, onPress, ...content }: RadioRowProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
    >
      <RowLayout {...content}>
        <RadioIndicator isSelected={isSelected} />
      </RowLayout>
    </Touchable>
  );
}
