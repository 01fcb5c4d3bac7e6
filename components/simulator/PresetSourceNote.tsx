import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Paragraph } from '@/components/ui/Paragraph';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { type Preset, PRESET_SOURCE_URLS } from '@/domain/presets';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useTranslation } from '@/hooks/useTranslation';

/** Where a preset's figure comes from, and the advice to confirm it in the field. */
export function PresetSourceNote({ preset }: { preset: Preset }): ReactElement {
  const { translate } = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <View style={styles.note}>
      <Paragraph variant="secondary" color="muted">
        {translate(`simulator.presets.${preset.isRoughGuide ? 'roughCaution' : 'caution'}`)}
      </Paragraph>
      <Touchable
        role="link"
        onPress={() => openUrl(PRESET_SOURCE_URLS[preset.source])}
        style={styles.link}
      >
        <AppText variant="secondaryStrong" color="accentText" style={styles.linkText}>
          {translate('simulator.presets.source', {
            source: translate(`simulator.presets.sources.${preset.source}`),
          })}
        </AppText>
        <Icon icon={ExternalLink} size={14} color="accentText" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingTop: SPACING.gap },
  link: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    alignItems: 'center',
    gap: SPACING.tight,
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.small,
  },
  linkText: { flexShrink: 1 },
});
