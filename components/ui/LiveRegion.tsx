import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  /** What a phone's screen reader says each time this changes. A browser's reads the children. */
  announcement: string | undefined;
}

export function LiveRegion({ announcement, ...props }: Props): ReactElement {
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return <View role={Platform.OS === 'web' ? 'status' : undefined} {...props} />;
}
