import { Fragment } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';
import type { Option } from './option';
import { RadioRow } from './RadioRow';
import { Sheet, type SheetProps } from './Sheet';

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children'> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A sheet of radio rows that closes once one is chosen. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option, index) => (
          <Fragment key={option.label}>
            {index > 0 && <Divider />}
            <RadioRow
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              isSelected={option.value === value}
              onPress={() => {
                onChange(option.value);
                sheetProps.onClose();
              }}
            />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
