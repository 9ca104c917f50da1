import { useState } from "react";
import { exportBackup, pickBackup } from "../store/backupActions";
import { restoreBackup } from "../store/restoreBackup";
import { useApp } from "./useApp";

/**
 * Returns the Backup screen's actions, and at most one of: `pendingAction` ("export", "pick" or
 * "restore"), `failure` (`{ action, error }`) and `restoration` (`{ hasChanges }`). `backup` is the
 * picked backup until it is restored or dismissed.
 */
export function useBackup() {
  const app = useApp();
  const [state, setState] = useState({});

  async function runAction(action, getNextState) {
    setState({ pendingAction: action, backup: state.backup });
    try {
      setState(await getNextState());
    } catch (error) {
      setState({ failure: { action, error } });
    }
  }

  return {
    ...state,
    startExport: () =>
      runAction("export", async () => {
        await exportBackup(app);
        return {};
      }),
    startPick: () =>
      runAction("pick", async () => ({ backup: await pickBackup(app) })),
    startRestore: () =>
      runAction("restore", async () => ({
        restoration: { hasChanges: await restoreBackup(app, state.backup) },
      })),
    dismissBackup: () => setState({ pendingAction: state.pendingAction }),
  };
}
