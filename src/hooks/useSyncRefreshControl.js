import { useMemo, useState } from "react";
import { RefreshControl } from "react-native";
import { syncNow } from "../store/syncStore";
import { useApp, useAppStore } from "./useApp";
import { useTheme } from "./useTheme";

/** Returns the `refreshControl` of a list that syncs when pulled, or undefined while sync is off. */
export function useSyncRefreshControl() {
  const app = useApp();
  const { colors } = useTheme();
  const isSyncEnabled = useAppStore("sync", (state) => state.isEnabled);
  const [isRefreshing, setIsRefreshing] = useState(false);

  return useMemo(() => {
    async function handleRefresh() {
      setIsRefreshing(true);
      await syncNow(app);
      setIsRefreshing(false);
    }
    if (!isSyncEnabled) return undefined;
    return (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.secondaryText}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surfaceVariant}
      />
    );
  }, [app, colors, isSyncEnabled, isRefreshing]);
}
