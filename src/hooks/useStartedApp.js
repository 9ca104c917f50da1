import { useEffect, useState } from "react";
import { createApp } from "../store/createApp";

/** Returns `{ app }` once it has started, or `{ error }`. The app stops on unmount. */
export function useStartedApp(services) {
  const [result, setResult] = useState({});

  useEffect(() => {
    const startup = createApp(services).then(
      (app) => ({ app }),
      (error) => ({ error }),
    );
    startup.then(setResult);
    return () => {
      startup.then(({ app }) => app?.stop());
    };
  }, [services]);

  return result;
}
