import { useWindowDimensions } from "react-native";
import { sizes } from "../theme";

export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  return {
    isTablet: width >= sizes.tabletWidth,
    isCompact: width / fontScale < sizes.compactWidth,
  };
}
