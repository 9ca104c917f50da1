import { createThemedStyles } from "../../hooks/useTheme";

export const useStyles = createThemedStyles(() => ({
  chips: { maxWidth: "62%", justifyContent: "flex-end" },
}));
