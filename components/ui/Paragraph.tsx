import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText, type AppTextProps } from './AppText';

/** A message whose line breaks suit the standard text sizes. Large text is reflowed without them. */
export function Paragraph({ children, ...textProps }: AppTextProps & { children: string }) {
  const isLargeText = useIsLargeText();
  return <AppText {...textProps}>{isLargeText ? children.replace(/\n/g, ' ') : children}</AppText>;
}
