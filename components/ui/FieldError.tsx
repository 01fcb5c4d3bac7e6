import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { InlineNote } from './InlineNote';

/** Renders nothing without a `message`. */
export function FieldError({ message }: { message?: string | null }) {
  useAnnouncement(message);
  return message ? (
    <InlineNote role="alert" icon={CircleAlert} color="danger" message={message} />
  ) : null;
}
