import { Platform, useWindowDimensions } from 'react-native';

const CRAMPED_BELOW = 260;

let browserScale: number | undefined;

/** How far the user has enlarged text. A browser reports it through the root font size. */
export function useTextScale(): number {
  const { fontScale } = useWindowDimensions();
  return Platform.OS === 'web' ? readBrowserScale() : fontScale;
}

function readBrowserScale(): number {
  browserScale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
  return browserScale;
}

/** The screen's width as text finds it: doubling the text size halves it. */
export function useTextRoom(): number {
  return useWindowDimensions().width / useTextScale();
}

/** Whether things that usually sit side by side must stack. */
export function useIsCramped(): boolean {
  return useTextRoom() < CRAMPED_BELOW;
}
