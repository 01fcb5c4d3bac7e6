import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(fieldProps: Omit<TextFieldProps, 'secureTextEntry' | 'trailing'>) {
  const { translate } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
      secureTextEntry={!isRevealed}
      trailing={
        <View style={styles.toggle}>
          <IconButton
            variant="plain"
            icon={isRevealed ? EyeOff : Eye}
            accessibilityLabel={translate(
              isRevealed ? 'common.hidePassword' : 'common.showPassword',
            )}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ toggle: { marginRight: -SPACING.small } });
