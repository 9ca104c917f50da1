import { useCallback, useSyncExternalStore } from "react";
import { Toast } from "../components/common/Toast";

const ROUTES_WITH_TWO_BOTTOM_ROWS = [
  "Board",
  "Capture",
  "Focus",
  "Paywall",
  "WrapUp",
];

/** Positions the toast above the controls of the current screen. */
export function RouteToast({ navigationRef }) {
  const addStateListener = useCallback(
    (listener) => navigationRef.addListener("state", listener),
    [navigationRef],
  );
  const routeName = useSyncExternalStore(
    addStateListener,
    () => navigationRef.current?.getCurrentRoute()?.name,
  );
  return <Toast isRaised={ROUTES_WITH_TWO_BOTTOM_ROWS.includes(routeName)} />;
}
