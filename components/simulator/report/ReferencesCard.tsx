import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { findPreset } from '@/domain/presets';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePresetTexts } from '@/hooks/usePresetTexts';
import { useTranslation } from '@/hooks/useTranslation';

import { PresetSourceNote } from '../PresetSourceNote';

/** The preset's published figure and source, and the way to the calculation guide. */
export function ReferencesCard({ presetId }: { presetId: string | null }): ReactElement {
  const { translate } = useTranslation();
  const { formatPresetName, formatPresetDetails } = usePresetTexts();
  const navigation = useAppNavigation();
  const preset = findPreset(presetId);
  return (
    <ListCard>
      {preset && (
        <ListRow title={formatPresetName(preset)} subtitle={formatPresetDetails(preset)} />
      )}
      {preset && <PresetSourceNote preset={preset} />}
      <ListRow
        icon={BookOpen}
        title={translate('about.guide.title')}
        subtitle={translate('results.guideSubtitle')}
        onPress={() => navigation.navigate('CalculationGuide')}
      />
    </ListCard>
  );
}
