import { createThemedStyles } from "../../hooks/useTheme";

export const useStyles = createThemedStyles(() => ({
  picker: { alignSelf: "center" },
}));
