import { PortalHost, PortalProvider } from "@gorhom/portal";
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from "react";
import { View } from "react-native";
import { useStyles } from "./SheetHost.styles";

export const SHEET_HOST_NAME = "sheets";

const RegisterSheetContext = createContext(null);

/** Hides the screens from assistive technology while the calling sheet is mounted. */
export function useSheetRegistration() {
  const registerSheet = useContext(RegisterSheetContext);
  useEffect(() => registerSheet(), [registerSheet]);
}

/**
 * Draws open sheets above `children`. Sheets are views rather than native modals, because iOS
 * cannot present a share sheet or a second modal while one is being dismissed.
 */
export function SheetHost({ children }) {
  const styles = useStyles();
  const [sheetCount, setSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, []);

  return (
    <PortalProvider shouldAddRootHost={false}>
      <RegisterSheetContext value={registerSheet}>
        <View
          aria-hidden={sheetCount > 0}
          collapsable={false}
          style={styles.screens}
        >
          {children}
        </View>
        <PortalHost name={SHEET_HOST_NAME} />
      </RegisterSheetContext>
    </PortalProvider>
  );
}
