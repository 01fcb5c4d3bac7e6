import type { LucideIcon } from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslation } from '@/hooks/useTranslation';

interface StationPromptProps {
  icon: LucideIcon;
  title: string;
  message?: string;
}

/** An empty state that only another station resolves. */
export function StationPrompt(props: StationPromptProps): ReactElement {
  const { translate } = useTranslation();
  const navigation = useAppNavigation();
  const action = {
    label: translate('common.topBar.noStation'),
    icon: MapPin,
    onPress: () => navigation.navigate('StationPicker'),
  };
  return <EmptyState {...props} action={action} />;
}
