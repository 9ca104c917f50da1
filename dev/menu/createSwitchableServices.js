import { createFakeBilling } from "../fakes/billing";
import { applyOfflineSwitch } from "./applyOfflineSwitch";
import { switchStore } from "./switchStore";

function overridePremiumFlag(response) {
  const { isPremiumFlagForced } = switchStore.getState();
  if (isPremiumFlagForced && response.config.url === "/config")
    response.data.premiumEnabled = true;
  return response;
}

/** Returns `services` with the fake billing, under the control of the developer menu. */
export function createSwitchableServices(services) {
  services.httpClient.interceptors.response.use(overridePremiumFlag);
  return {
    ...applyOfflineSwitch(services, switchStore),
    billing: createFakeBilling({
      getCurrentTime: services.getCurrentTime,
      store: switchStore,
    }),
  };
}
