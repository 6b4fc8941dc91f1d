import { useEffect } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';

/** Has a screen reader say the text when it appears or changes. */
export function useAnnounce(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

/** Whether text is so large that rows of tiles and grids must give way to fewer columns. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale >= 1.3;
}

/** Whether a line holds less than usual, on a narrow phone or with large text. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 360;
}
