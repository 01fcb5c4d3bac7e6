import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import Sigma from 'lucide-react-native/icons/sigma';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sprout from 'lucide-react-native/icons/sprout';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useEntryTexts } from '@/components/saved/useEntryTexts';
import { PRESET_CATEGORY_ICONS } from '@/components/simulator/presetIcons';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/theme';
import { findPreset } from '@/domain/presets';
import type { SavedEntry } from '@/domain/savedSimulationList';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslation } from '@/hooks/useTranslation';
import { useUser } from '@/hooks/useUser';

const PATTERN_ICONS = { 1: Sigma, 2: Sprout, 3: CalendarClock };
const TAG_ICONS = { readOnly: Lock, reminder: Bell, deviceOnly: Smartphone, unsent: CloudUpload };
/** Below this window width, in points at the default font scale, the icon gives way to the name. */
const MIN_WIDTH_FOR_ICON = 340;
/** Below this one, the result moves under the name. */
const MIN_WIDTH_FOR_SINGLE_ROW = 280;

type Tag = keyof typeof TAG_ICONS;

function getEntryIcon({ simulation }: SavedEntry): LucideIcon {
  const preset = findPreset(simulation.presetId);
  return preset ? PRESET_CATEGORY_ICONS[preset.category] : PATTERN_ICONS[simulation.pattern];
}

function listTags(entry: SavedEntry, isSignedIn: boolean): Tag[] {
  const tags: Tag[] = [];
  if (entry.readOnlyReason !== null) tags.push('readOnly');
  else if (entry.simulation.reminderDaysBefore !== null) tags.push('reminder');
  if (entry.isDeviceOnly && isSignedIn) tags.push('deviceOnly');
  if (entry.hasUnsentChanges) tags.push('unsent');
  return tags;
}

export const SavedSimulationCard = memo(function SavedSimulationCard({
  entry,
}: {
  entry: SavedEntry;
}) {
  const { translate } = useTranslation();
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_WIDTH_FOR_SINGLE_ROW;
  const { id, name } = entry.simulation;
  const { subtitle, headline, status, isStatusPositive, progress, outlookNotes, dataNote } =
    useEntryTexts(entry);
  const tags = listTags(entry, useUser() !== null).map((tag) => ({
    tag,
    label: translate(`saved.card.${tag}`),
  }));
  const notes = [...outlookNotes, dataNote].filter((note) => note !== '');
  const spokenTexts = [
    name,
    subtitle,
    headline,
    status,
    progress?.label,
    ...notes,
    ...tags.map(({ label }) => label),
  ];

  return (
    <Card
      onPress={() => navigation.navigate('SimulationDetail', { simulationId: id })}
      accessibilityLabel={spokenTexts.filter(Boolean).join(', ')}
      style={styles.card}
      testID="saved-simulation"
    >
      <View style={!isStacked && styles.header}>
        {width / fontScale >= MIN_WIDTH_FOR_ICON && <IconCircle icon={getEntryIcon(entry)} />}
        <View style={!isStacked && styles.titles}>
          <AppText variant="bodyStrong" numberOfLines={isStacked ? undefined : 2}>
            {name}
          </AppText>
          <AppText variant="secondary" color="muted">
            {subtitle}
          </AppText>
        </View>
        <View style={isStacked ? styles.stackedResult : styles.result}>
          <AppText variant="statistic" align="right">
            {headline}
          </AppText>
          <AppText
            variant="captionStrong"
            color={isStatusPositive ? 'accentText' : 'muted'}
            align="right"
          >
            {status}
          </AppText>
        </View>
      </View>
      {progress && (
        <View style={styles.progress}>
          <ProgressBar
            fraction={progress.fraction}
            accessibilityLabel={progress.label}
            style={styles.bar}
          />
          <AppText variant="caption" color="muted" isTabular>
            {progress.label}
          </AppText>
        </View>
      )}
      {notes.length + tags.length > 0 && (
        <View style={styles.notes}>
          {notes.map((note) => (
            <AppText
              key={note}
              variant="caption"
              color={note === dataNote ? 'sunshineText' : 'muted'}
              style={styles.note}
            >
              {note}
            </AppText>
          ))}
          {tags.map(({ tag, label }) => (
            <View key={tag} style={styles.tag}>
              <Icon icon={TAG_ICONS[tag]} size={13} color="muted" />
              <AppText variant="caption" color="muted">
                {label}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  titles: { flex: 1 },
  result: { maxWidth: '45%' },
  stackedResult: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.gap,
    marginTop: SPACING.tight,
  },
  progress: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.gap,
    rowGap: SPACING.tight,
  },
  bar: { flexGrow: 1, flexBasis: 80 },
  notes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.gap,
    rowGap: 2,
    marginTop: -SPACING.tight,
  },
  note: { flexShrink: 1 },
  tag: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight },
});
