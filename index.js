import { registerRootComponent } from "expo";
import { App } from "./App";
import { createDeviceServices } from "./src/services/createDeviceServices";

const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL);

function ProductionApp() {
  return <App services={services} />;
}

registerRootComponent(ProductionApp);
