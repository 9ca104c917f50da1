import { registerRootComponent } from "expo";
import { App } from "./App";
import { createDeviceServices } from "./src/services/createDeviceServices";
import { reloadOnTimeZoneChange } from "./src/services/timeZone";

const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL);

reloadOnTimeZoneChange();

function ProductionApp() {
  return <App services={services} />;
}

registerRootComponent(ProductionApp);
