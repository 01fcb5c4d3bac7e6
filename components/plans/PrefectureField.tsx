import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';

import { SelectField } from '@/components/ui/SelectField';
import { useFormatters } from '@/hooks/useFormatters';
import { usePrefectures } from '@/hooks/usePrefectures';
import { useTranslation } from '@/hooks/useTranslation';

import { PrefectureSheet } from './PrefectureSheet';

interface PrefectureFieldProps {
  label: string;
  value: number | null;
  onChange: (prefectureCode: number) => void;
  isLocked?: boolean;
}

export function PrefectureField({
  label,
  value,
  onChange,
  isLocked = false,
}: PrefectureFieldProps) {
  const { translate } = useTranslation();
  const { formatName } = useFormatters();
  const prefectures = usePrefectures();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selected = prefectures.find(({ code }) => code === value);
  const valueText = selected
    ? translate('plans.prefecture.withStationCount', {
        prefecture: formatName(selected),
        count: selected.stationCount,
      })
    : translate('plans.prefecture.placeholder');

  return (
    <>
      <SelectField
        label={label}
        valueText={valueText}
        icon={isLocked ? Lock : undefined}
        isDisabled={isLocked}
        onPress={() => setIsSheetVisible(true)}
      />
      <PrefectureSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
