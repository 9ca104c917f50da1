import { createThemedStyles } from "../../hooks/useTheme";

export const useStyles = createThemedStyles(() => ({
  toolbar: { flexDirection: "row", alignItems: "center", gap: 6 },
  filter: { flex: 1, alignItems: "flex-start" },
}));
