import { useWindowDimensions } from 'react-native';

interface WindowLayout {
  /** There is room for a panel beside the list: a tablet, or a phone in landscape. */
  isWide: boolean;
  /** Labels that fit side by side on a typical phone do not. */
  isNarrow: boolean;
  /** Panels must scroll away to leave the height to the list. */
  isShort: boolean;
}

/** Sizes are divided by the font scale, so that large text gets the layouts of a small window. */
export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isWide: width >= 660,
    isNarrow: width / fontScale < 350,
    isShort: height / fontScale < 700,
  };
}
