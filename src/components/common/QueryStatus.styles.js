import { createThemedStyles } from "../../hooks/useTheme";

export const useStyles = createThemedStyles(() => ({
  loading: { flex: 1, justifyContent: "center" },
}));
