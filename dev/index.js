import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { App } from "../App";
import { createDeviceServices } from "../src/services/createDeviceServices";
import { AutomationBridge } from "./browser/AutomationBridge";
import { createBrowserServices } from "./browser/createBrowserServices";
import { SampleCamera } from "./browser/SampleCamera";
import { SharePreview } from "./browser/SharePreview";
import { DeveloperMenu } from "./menu/DeveloperMenu";
import { createSwitchableServices } from "./menu/createSwitchableServices";
import { SampleLabel } from "./SampleLabel";

const DEFAULT_API_PORT = 8000;
const isBrowser = Platform.OS === "web";

/** The API runs on the machine that serves the bundle, unless an address is given. */
function getApiUrl() {
  const host = isBrowser
    ? location.hostname
    : Constants.expoConfig.hostUri.split(":")[0];
  return (
    globalThis.E2E_API_URL ??
    process.env.EXPO_PUBLIC_API_URL ??
    `http://${host}:${DEFAULT_API_PORT}`
  );
}

const deviceServices = createDeviceServices(getApiUrl());
const services = createSwitchableServices(
  isBrowser ? createBrowserServices(deviceServices) : deviceServices,
);

function DevelopmentApp() {
  return (
    <App services={services}>
      <DeveloperMenu />
      <SampleLabel />
      {isBrowser && <SampleCamera />}
      {isBrowser && <SharePreview />}
      {isBrowser && <AutomationBridge />}
    </App>
  );
}

registerRootComponent(DevelopmentApp);
