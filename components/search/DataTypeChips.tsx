import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { SEARCH_DATA_TYPES, type SearchDataType } from '@/domain/searchResult';
import { useTranslation } from '@/hooks/useTranslation';

interface DataTypeChipsProps {
  value: SearchDataType;
  onChange: (value: SearchDataType) => void;
}

/** In a narrower window a row would strand the fourth chip, so the chips form a grid. */
const MIN_SINGLE_ROW_WIDTH = 375;

export function DataTypeChips({ value, onChange }: DataTypeChipsProps): ReactElement {
  const { translate } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const groupLabel = translate('search.dataType');
  const options = SEARCH_DATA_TYPES.map((dataType) => ({
    value: dataType,
    label: translate(`search.dataTypeChips.${dataType}`),
  }));

  if (width / fontScale >= MIN_SINGLE_ROW_WIDTH) {
    return (
      <ChipGroup
        accessibilityLabel={groupLabel}
        options={options}
        value={value}
        onChange={onChange}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label={groupLabel}>
      <EqualColumns minColumnWidth={100} gap={6}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </EqualColumns>
    </View>
  );
}
