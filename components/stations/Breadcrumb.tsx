import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';

interface BreadcrumbProps {
  title: string;
  onShowRegions: () => void;
}

export function Breadcrumb({ title, onShowRegions }: BreadcrumbProps) {
  const { translate } = useTranslation();
  return (
    <View style={styles.row}>
      <Touchable onPress={onShowRegions} style={styles.link}>
        <AppText variant="secondary" color="muted">
          {translate('stations.allRegions')}
        </AppText>
      </Touchable>
      <Icon icon={ChevronRight} size={14} color="muted" />
      <AppText role="heading" variant="secondaryStrong">
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
    paddingHorizontal: SPACING.tight,
    paddingTop: 2,
    paddingBottom: SPACING.tight,
  },
  link: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
