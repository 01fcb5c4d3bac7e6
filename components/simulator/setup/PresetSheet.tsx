import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { type Preset, PRESET_CATEGORIES, PRESETS } from '@/domain/presets';
import { usePresetTexts } from '@/hooks/usePresetTexts';
import { useTranslation } from '@/hooks/useTranslation';

interface PresetSheetProps {
  isVisible: boolean;
  onChoose: (preset: Preset) => void;
  /** Given while a preset is chosen. */
  onClear?: () => void;
  onClose: () => void;
}

export function PresetSheet({
  isVisible,
  onChoose,
  onClear,
  onClose,
}: PresetSheetProps): ReactElement {
  const { translate } = useTranslation();
  const { formatPresetName, formatPresetDetails } = usePresetTexts();
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={translate('simulator.presets.choose')}
      message={translate('simulator.presets.message')}
      footer={
        onClear && (
          <Button
            variant="secondary"
            isCompact
            label={translate('simulator.presets.clear')}
            onPress={onClear}
          />
        )
      }
    >
      {PRESET_CATEGORIES.map((category) => (
        <View key={category}>
          <AppText role="heading" variant="secondaryStrong" color="accentText">
            {translate(`simulator.presets.categories.${category}`)}
          </AppText>
          {PRESETS.filter((preset) => preset.category === category).map((preset, index) => (
            <Fragment key={preset.id}>
              {index > 0 && <Divider />}
              <ListRow
                title={formatPresetName(preset)}
                subtitle={formatPresetDetails(preset)}
                trailing={
                  preset.isRoughGuide && <Badge label={translate('simulator.presets.roughGuide')} />
                }
                trailingIcon={null}
                onPress={() => onChoose(preset)}
              />
            </Fragment>
          ))}
        </View>
      ))}
    </Sheet>
  );
}
