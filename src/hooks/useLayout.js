import { useWindowDimensions } from "react-native";
import { sizes } from "../theme";

const LARGE_FONT_SCALE = 1.3;

export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  return {
    isTablet: width >= sizes.tabletWidth,
    isCompact: width / fontScale < sizes.compactWidth,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}
