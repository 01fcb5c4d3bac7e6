import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import licenses from '@/assets/licenses.json';
import { AppText } from '@/components/ui/AppText';
import { CardSegment } from '@/components/ui/CardSegment';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/theme';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useTranslation } from '@/hooks/useTranslation';

type LicensedPackage = (typeof licenses.packages)[number];

export function LicenseList() {
  const { translate } = useTranslation();
  const contentPadding = useContentPadding();
  const [openPackage, setOpenPackage] = useState<LicensedPackage | null>(null);

  return (
    <>
      <FlashList
        data={licenses.packages}
        keyExtractor={(item) => item.name}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={
          <AppText variant="secondary" color="muted" style={styles.intro}>
            {translate('about.licenses.intro')}
          </AppText>
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === licenses.packages.length - 1}>
            <ListRow
              title={item.name}
              subtitle={item.license}
              onPress={() => setOpenPackage(item)}
            />
          </CardSegment>
        )}
      />
      {openPackage && (
        <Sheet
          isVisible
          title={openPackage.name}
          message={openPackage.copyright || undefined}
          onClose={() => setOpenPackage(null)}
        >
          <AppText variant="secondary">
            {licenses.texts[openPackage.textIndex] ||
              translate('about.licenses.noText', { license: openPackage.license })}
          </AppText>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: SPACING.tight, paddingBottom: SPACING.gap },
});
