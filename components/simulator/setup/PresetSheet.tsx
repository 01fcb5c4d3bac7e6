import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { type Preset, PRESET_CATEGORIES, PRESETS } from '@/domain/presets';
import { usePresetTexts } from '@/hooks/usePresetTexts';
import { useTranslation } from '@/hooks/useTranslation';

interface PresetSheetProps {
  isVisible: boolean;
  onChoose: (preset: Preset) => void;
  onClose: () => void;
}

export function PresetSheet({ isVisible, onChoose, onClose }: PresetSheetProps): ReactElement {
  const { translate } = useTranslation();
  const { formatPresetName, formatPresetDetails } = usePresetTexts();
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={translate('simulator.presets.choose')}
      message={translate('simulator.presets.message')}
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
