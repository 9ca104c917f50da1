import { setUpFakeServer } from "../../../dev/fakeServer/__tests__/fakeServerClient";
import {
  createTestApp,
  restartTestApp,
} from "../../../dev/testing/createTestApp";
import { FREE_ENTITLEMENT } from "../../domain/billing";
import { deleteAllData } from "../deleteDataActions";
import { refreshPremium } from "../premiumStore";
import { purchasePlan } from "../purchaseActions";

const { getUrl } = setUpFakeServer({ PREMIUM_ENABLED: "true" });

const getPremiumState = (app) => app.stores.premium.getState();
const createOnlineApp = () => createTestApp({ apiUrl: getUrl("/").origin });
const waitForNextState = (app) =>
  new Promise((resolve) => app.stores.premium.subscribe(resolve));

test("the flag is off until the server has answered", async () => {
  expect(getPremiumState(await createTestApp()).premiumEnabled).toBe(false);
});

test("the flag is read from the server at start", async () => {
  const app = await createOnlineApp();

  expect((await waitForNextState(app)).premiumEnabled).toBe(true);
});

test("the last known flag applies after an offline start", async () => {
  const app = await createOnlineApp();
  await waitForNextState(app);
  app.services.network.setIsOnline(false);

  const restartedApp = await restartTestApp(app);

  expect(getPremiumState(restartedApp).premiumEnabled).toBe(true);
});

test("the stored entitlement applies while the app store is unreachable", async () => {
  const app = await createTestApp();
  await purchasePlan(app, "lifetime");
  app.services.billing.store.setState({ isOffline: true });

  const restartedApp = await restartTestApp(app);
  await refreshPremium(restartedApp);

  expect(getPremiumState(restartedApp).entitlement.plan).toBe("lifetime");
});

test("deleting all data does not revoke Premium", async () => {
  const app = await createTestApp();
  await purchasePlan(app, "lifetime");

  await deleteAllData(app);

  expect(getPremiumState(app).entitlement.plan).toBe("lifetime");
});

test("a refund takes effect when the app enters the foreground", async () => {
  const app = await createTestApp();
  await purchasePlan(app, "lifetime");
  app.services.billing.store.setState({ entitlement: FREE_ENTITLEMENT });

  app.services.lifecycle.enterForeground();

  expect((await waitForNextState(app)).entitlement).toEqual(FREE_ENTITLEMENT);
});

test("a late response does not undo a purchase", async () => {
  const app = await createTestApp();
  let resolveRequest;
  app.services.billing.getEntitlement = () =>
    new Promise((resolve) => (resolveRequest = resolve));
  const refresh = refreshPremium(app);
  await purchasePlan(app, "monthly");

  resolveRequest(FREE_ENTITLEMENT);
  await refresh;

  expect(getPremiumState(app).entitlement.plan).toBe("monthly");
});
