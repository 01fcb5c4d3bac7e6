import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import type { Option } from '@/components/ui/option';
import { OptionSheet } from '@/components/ui/OptionSheet';

interface SettingRowProps<Value> {
  icon: LucideIcon;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows a setting's value and opens a sheet of its options. */
export function SettingRow<Value extends string>({ icon, ...sheetProps }: SettingRowProps<Value>) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={sheetProps.title}
        value={sheetProps.options.find((option) => option.value === sheetProps.value)?.label}
        trailingIcon={null}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        {...sheetProps}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
