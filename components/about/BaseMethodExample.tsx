import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { RowLayout } from '@/components/ui/RowLayout';
import { RADII, SPACING } from '@/constants/theme';
import { countAll, listContributions } from '@/domain/heatSum';
import { fromMilli, toMilli } from '@/domain/numbers';
import { useFormatters } from '@/hooks/useFormatters';
import { createThemedStyles } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

const MEANS_C = [8, 10, 12];
const BASE_C = 10;
const METHODS = [
  { labelKey: 'about.guide.base.none', baseC: null, baseMethod: 'threshold' },
  { labelKey: 'about.guide.base.threshold', baseC: BASE_C, baseMethod: 'threshold' },
  { labelKey: 'about.guide.base.subtract', baseC: BASE_C, baseMethod: 'subtract' },
] as const;

/** A worked example, computed by the simulator's own rules so that it cannot contradict them. */
export function BaseMethodExample() {
  const styles = useStyles();
  const { translate } = useTranslation();
  const { formatNumber } = useFormatters();

  return (
    <View style={styles.box}>
      <AppText variant="secondary" color="muted" style={styles.caption}>
        {translate('about.guide.base.example', {
          base: BASE_C,
          means: MEANS_C.join(translate('about.guide.base.listSeparator')),
        })}
      </AppText>
      {METHODS.map(({ labelKey, ...rule }) => {
        const contributions = listContributions(MEANS_C.map(toMilli), {
          ...rule,
          upperCutoffC: null,
          fieldOffsetC: 0,
        });
        return (
          <View accessible key={labelKey}>
            <Divider />
            <RowLayout
              title={translate(labelKey)}
              subtitle={contributions.map(fromMilli).join(' + ')}
            >
              <AppText variant="statistic">
                {formatNumber(fromMilli(countAll(contributions).totalMilli))}
              </AppText>
            </RowLayout>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: { paddingHorizontal: 14, borderRadius: RADII.field, backgroundColor: colors.raised },
  caption: { paddingVertical: SPACING.gap },
}));
