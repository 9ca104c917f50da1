import { useEffect, useEffectEvent } from "react";
import { useApp } from "./useApp";

/** Calls the latest `listener` when the component unmounts and when the app enters the background. */
export function useLeaveListener(listener) {
  const { lifecycle } = useApp().services;
  const handleLeave = useEffectEvent(listener);

  useEffect(() => {
    const removeListener = lifecycle.addBackgroundListener(() => handleLeave());
    return () => {
      removeListener();
      handleLeave();
    };
  }, [lifecycle]);
}
