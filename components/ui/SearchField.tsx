import Search from 'lucide-react-native/icons/search';
import CloseIcon from 'lucide-react-native/icons/x';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ value, onChangeText, placeholder, style }: SearchFieldProps) {
  const styles = useStyles();
  const { translate } = useTranslation();
  return (
    <View style={[styles.frame, style]}>
      <Icon icon={Search} size={18} color="muted" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon={CloseIcon}
          accessibilityLabel={translate('common.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingLeft: SPACING.gutter,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  input: { flex: 1, minHeight: SIZES.touchTarget, paddingVertical: 6 },
}));
