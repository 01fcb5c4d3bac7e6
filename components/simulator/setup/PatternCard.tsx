import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListCard } from '@/components/ui/ListCard';
import { RadioRow } from '@/components/ui/RadioRow';
import type { SimulationPattern } from '@/domain/simulation';
import { useTranslation } from '@/hooks/useTranslation';

const PATTERNS: readonly SimulationPattern[] = [1, 2, 3];

interface PatternCardProps {
  value: SimulationPattern;
  onChange: (pattern: SimulationPattern) => void;
}

export function PatternCard({ value, onChange }: PatternCardProps): ReactElement {
  const { translate } = useTranslation();
  return (
    <View role="radiogroup" aria-label={translate('simulator.patternGroup')}>
      <ListCard>
        {PATTERNS.map((pattern) => (
          <RadioRow
            key={pattern}
            title={translate(`simulator.patterns.${pattern}.title`)}
            subtitle={translate(`simulator.patterns.${pattern}.subtitle`)}
            isSelected={pattern === value}
            onPress={() => onChange(pattern)}
          />
        ))}
      </ListCard>
    </View>
  );
}
