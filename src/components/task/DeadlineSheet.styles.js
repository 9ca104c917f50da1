import { createThemedStyles } from "../../hooks/useTheme";

export const useStyles = createThemedStyles(() => ({
  choices: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
  choice: { flexGrow: 1 },
}));
