import Mountain from 'lucide-react-native/icons/mountain';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { NumberField } from '@/components/ui/NumberField';
import { Sheet } from '@/components/ui/Sheet';
import { Statistic } from '@/components/ui/Statistic';
import { parseElevationOffset } from '@/domain/elevationOffset';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import type { Station } from '@/services/api/generated';

import { useFieldErrorText } from './useFieldErrorText';

interface ElevationHelperProps {
  station: Station;
  onApply: (fieldOffsetC: number) => void;
}

/** A button and its sheet, which derives the field offset from the field's elevation. */
export function ElevationHelper({ station, onApply }: ElevationHelperProps): ReactElement {
  const { translate } = useTranslation();
  const { formatCompactNumber, formatName, formatNumber, formatSignedNumber } = useFormatters();
  const formatError = useFieldErrorText();
  const [isVisible, setIsVisible] = useState(false);
  const [elevationText, setElevationText] = useState('');
  const { value: offsetC, error } = parseElevationOffset(elevationText, station.elevationM);

  function applyOffset(): void {
    if (offsetC !== null) onApply(offsetC);
    setIsVisible(false);
  }

  return (
    <>
      <Button
        variant="secondary"
        isCompact
        icon={Mountain}
        label={translate('simulator.elevation.title')}
        onPress={() => setIsVisible(true)}
      />
      <Sheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title={translate('simulator.elevation.title')}
        message={translate('simulator.elevation.message', {
          station: formatName(station),
          elevation: formatCompactNumber(station.elevationM),
        })}
        footer={
          <Button
            label={translate('simulator.elevation.apply')}
            isDisabled={offsetC === null}
            onPress={applyOffset}
          />
        }
      >
        <NumberField
          allowsNegative
          label={translate('simulator.fields.elevation')}
          unit={translate('simulator.elevation.unit')}
          value={elevationText}
          error={formatError('elevation', error)}
          onChangeText={setElevationText}
        />
        <Statistic
          label={translate('simulator.fields.fieldOffset')}
          value={offsetC === null ? formatNumber(null) : formatSignedNumber(offsetC)}
          unit={translate('common.units.celsius')}
        />
      </Sheet>
    </>
  );
}
