import { useWindowDimensions } from 'react-native';

/** Whether the phone is so narrow, for its size of text, that buttons take their short labels. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 360;
}
