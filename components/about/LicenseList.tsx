import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import licenses from '@/assets/licenses.json';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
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
  const closeSheet = () => setOpenPackage(null);

  function listParagraphs({ textIndex, license }: LicensedPackage): string[] {
    const text = licenses.texts[textIndex] || translate('about.licenses.noText', { license });
    return text.split('\n\n');
  }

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
          onClose={closeSheet}
          footer={
            <Button
              variant="secondary"
              isCompact
              label={translate('common.close')}
              onPress={closeSheet}
            />
          }
        >
          {/* iOS draws nothing for a single text that is taller than its texture limit. */}
          {listParagraphs(openPackage).map((paragraph, index) => (
            <AppText key={index} variant="secondary">
              {paragraph}
            </AppText>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: SPACING.tight, paddingBottom: SPACING.gap },
});
