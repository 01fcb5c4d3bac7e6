import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { OverlayToggle } from '@/components/charts/OverlayToggle';
import { InlineNote } from '@/components/ui/InlineNote';
import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/useRedux';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import type { LoadState } from '@/services/loadState';
import { lastYearToggled } from '@/store/searchSlice';

interface LastYearControlProps {
  /** Null while the overlay is off. */
  state: LoadState<unknown> | null;
  hasValues: boolean;
}

export function LastYearControl({ state, hasValues }: LastYearControlProps): ReactElement {
  const dispatch = useAppDispatch();
  const { translate } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <View style={styles.row}>
        <OverlayToggle
          label={translate('search.compareLastYear')}
          isShown={state !== null}
          onToggle={() => dispatch(lastYearToggled())}
        />
        {state?.status === 'loading' && (
          <ActivityIndicator
            accessible
            accessibilityLabel={translate('search.lastYearLoading')}
            color={colors.muted}
          />
        )}
      </View>
      {state?.status === 'ready' && !hasValues && (
        <InlineNote icon={Info} message={translate('search.lastYearEmpty')} />
      )}
      {(state?.status === 'offline' || state?.status === 'error') && (
        <Notice
          tone="warning"
          message={translate('search.lastYearFailed')}
          action={{
            label: translate('common.retry'),
            isBusy: state.isFetching,
            onPress: () => void state.retry(),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
});
