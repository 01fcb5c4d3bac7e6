import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Sheet } from '@/components/ui/Sheet';
import { AREAS } from '@/domain/prefectures';
import { useFormatters } from '@/hooks/useFormatters';
import { usePrefectures } from '@/hooks/usePrefectures';
import { useTranslation } from '@/hooks/useTranslation';

interface PrefectureSheetProps {
  isVisible: boolean;
  onClose: () => void;
  value: number | null;
  onChange: (prefectureCode: number) => void;
}

/** Offers the prefectures that have a station, by area. */
export function PrefectureSheet({ isVisible, onClose, value, onChange }: PrefectureSheetProps) {
  const { translate } = useTranslation();
  const { formatName } = useFormatters();
  const options = usePrefectures()
    .filter(({ stationCount }) => stationCount > 0)
    .map((prefecture) => ({ value: prefecture.code, label: formatName(prefecture) }));
  const groups = AREAS.map(({ id, firstCode, lastCode }) => ({
    title: translate(`plans.areas.${id}`),
    options: options.filter((option) => option.value >= firstCode && option.value <= lastCode),
  })).filter((group) => group.options.length > 0);

  return (
    <Sheet title={translate('plans.prefecture.sheetTitle')} isVisible={isVisible} onClose={onClose}>
      {groups.map((group) => (
        <View key={group.title} style={styles.group}>
          <AppText variant="captionStrong" color="muted">
            {group.title}
          </AppText>
          <ChipGroup
            accessibilityLabel={group.title}
            options={group.options}
            value={value}
            onChange={(prefectureCode) => {
              onChange(prefectureCode);
              onClose();
            }}
          />
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ group: { gap: 6 } });
