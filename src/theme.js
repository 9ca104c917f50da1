import { Zone } from "./domain/zones";

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
};

export const radii = { checkbox: 7, tile: 14, card: 16, sheet: 24, full: 999 };

export const sizes = {
  touchTarget: 44,
  button: 52,
  maxContentWidth: 640,
  // Below this width in points, divided by the font scale, rows of controls drop their icons or wrap.
  compactWidth: 360,
  tabletWidth: 700,
};

// Limits on the system's font scale. Serif text starts large, and text outside a scrolling area takes
// its space from the content.
export const maxFontScales = {
  body: 2,
  control: 1.5,
  header: 1.3,
  title: 1.3,
  subtitle: 1.4,
  heading: 1.6,
};

export const durations = { short: 150, medium: 250 };

export const fonts = {
  regular: "DMSans_400Regular",
  medium: "DMSans_500Medium",
  semibold: "DMSans_600SemiBold",
  serif: "DMSerifDisplay_400Regular",
};

export const typography = {
  title: { fontFamily: fonts.serif, fontSize: 32, lineHeight: 38 },
  subtitle: { fontFamily: fonts.serif, fontSize: 27, lineHeight: 33 },
  heading: { fontFamily: fonts.serif, fontSize: 22, lineHeight: 28 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  callout: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
};

const ZONE_MARKS = {
  [Zone.CRITICAL]: { icon: "zap", fill: "#E2604E" },
  [Zone.STRATEGIC]: { icon: "trending-up", fill: "#35A77F" },
  [Zone.DEMANDS]: { icon: "bell", fill: "#E8A52E" },
  [Zone.DRAINS]: { icon: "wind", fill: "#8880E0" },
};

const createZoneTheme = (zone, text, container) => ({
  [zone]: { ...ZONE_MARKS[zone], text, container },
});

export const themes = {
  light: {
    isDark: false,
    colors: {
      background: "#FFFFFF",
      surface: "#FAF8F5",
      surfaceVariant: "#F1EDE6",
      outline: "#E9E4DB",
      outlineStrong: "#918A81",
      text: "#2E2A26",
      secondaryText: "#6B645D",
      primary: "#2C3B4D",
      onPrimary: "#FFFFFF",
      highlight: "#9A5334",
      highlightContainer: "#F6E4DA",
      danger: "#B23B2E",
      dangerContainer: "#FBE6E1",
      success: "#1B6E53",
      successContainer: "#DDEEE5",
      warning: "#855A08",
      warningContainer: "#F7EDD2",
      selection: "#9A533452",
      scrim: "#14191F73",
    },
    zones: {
      ...createZoneTheme(Zone.CRITICAL, "#B23B2E", "#FBE6E1"),
      ...createZoneTheme(Zone.STRATEGIC, "#1B6E53", "#DDEEE5"),
      ...createZoneTheme(Zone.DEMANDS, "#855A08", "#F7EDD2"),
      ...createZoneTheme(Zone.DRAINS, "#5A51B5", "#E7E4F4"),
    },
  },
  dark: {
    isDark: true,
    colors: {
      background: "#14191F",
      surface: "#1E242C",
      surfaceVariant: "#29303A",
      outline: "#2E3640",
      outlineStrong: "#737A84",
      text: "#F3F0EA",
      secondaryText: "#A7A49F",
      primary: "#E4DCCF",
      onPrimary: "#14191F",
      highlight: "#E5AE92",
      highlightContainer: "#372A24",
      danger: "#FF9A8B",
      dangerContainer: "#3A2422",
      success: "#6FD3AC",
      successContainer: "#1A3029",
      warning: "#EDC066",
      warningContainer: "#352C17",
      selection: "#E5AE9252",
      scrim: "#000000A6",
    },
    zones: {
      ...createZoneTheme(Zone.CRITICAL, "#FF9A8B", "#3A2422"),
      ...createZoneTheme(Zone.STRATEGIC, "#6FD3AC", "#1A3029"),
      ...createZoneTheme(Zone.DEMANDS, "#EDC066", "#352C17"),
      ...createZoneTheme(Zone.DRAINS, "#B3ABF7", "#292641"),
    },
  },
};
