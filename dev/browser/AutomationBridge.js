import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useApp } from "../../src/hooks/useApp";
import { createFakeSpeech } from "../fakes/speech";
import { loadGeneratedAccount, loadSampleAccount } from "../sampleAccount";
import { purgeCapturedTasks } from "../testing/purgeCapturedTasks";
import { seedTasks } from "../testing/seedTasks";

/** Exposes `globalThis.quadrille`, through which browser tests and benchmarks arrange data. */
export function AutomationBridge() {
  const app = useApp();
  const navigation = useNavigation();

  useEffect(() => {
    globalThis.quadrille = {
      app,
      navigation,
      createFakeSpeech,
      seedTasks: (tasks) => seedTasks(app, tasks),
      purgeCapturedTasks: () => purgeCapturedTasks(app),
      loadSampleAccount: () => loadSampleAccount(app),
      loadGeneratedAccount: (options) => loadGeneratedAccount(app, options),
    };
  }, [app, navigation]);

  return null;
}
