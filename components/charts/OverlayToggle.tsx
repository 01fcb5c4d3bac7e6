import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';

interface OverlayToggleProps {
  label: string;
  isShown: boolean;
  onToggle: () => void;
}

/** Switches a comparison line on and off. */
export function OverlayToggle({ label, isShown, onToggle }: OverlayToggleProps): ReactElement {
  return (
    <Chip
      role="checkbox"
      label={label}
      icon={isShown ? Check : Plus}
      isSelected={isShown}
      onPress={onToggle}
    />
  );
}
