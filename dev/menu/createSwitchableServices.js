export function createSwitchableServices(services) {
  return services;
}
