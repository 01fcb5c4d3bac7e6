import { type ReactElement, useState } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { findPreset, type Preset } from '@/domain/presets';
import { applyPreset } from '@/domain/simulationForm';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { usePresetTexts } from '@/hooks/usePresetTexts';
import type { SimulationFormState } from '@/hooks/useSimulationForm';
import { useToday } from '@/hooks/useToday';
import { useTrackEvent } from '@/hooks/useTrackEvent';
import { useTranslation } from '@/hooks/useTranslation';

import { PRESET_CATEGORY_ICONS } from '../presetIcons';
import { PresetSourceNote } from '../PresetSourceNote';
import { PresetSheet } from './PresetSheet';

export function PresetCard({ form, updateForm }: SimulationFormState): ReactElement {
  const { translate } = useTranslation();
  const { formatPresetName, formatPresetDetails } = usePresetTexts();
  const today = useToday();
  const isNarrow = useIsNarrow();
  const trackEvent = useTrackEvent();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const preset = findPreset(form.presetId);

  function choosePreset(chosenPreset: Preset): void {
    updateForm(applyPreset(form, chosenPreset, today));
    trackEvent('preset_selected');
    setIsSheetVisible(false);
  }

  function clearPreset(): void {
    updateForm({ presetId: null });
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon={preset && isNarrow ? undefined : PRESET_CATEGORY_ICONS[preset?.category ?? 'rice']}
          title={preset ? formatPresetName(preset) : translate('simulator.presets.choose')}
          subtitle={
            preset ? formatPresetDetails(preset) : translate('simulator.presets.chooseSubtitle')
          }
          onPress={() => setIsSheetVisible(true)}
        />
        {preset && <PresetSourceNote preset={preset} />}
      </ListCard>
      <PresetSheet
        isVisible={isSheetVisible}
        onChoose={choosePreset}
        onClear={preset ? clearPreset : undefined}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
