import { createTestApp } from "../../../dev/testing/createTestApp";
import { FREE_ENTITLEMENT } from "../../domain/billing";
import { billing } from "../../services/billing";
import { purchasePlan, restorePurchases } from "../purchaseActions";

const getEntitlement = (app) => app.stores.premium.getState().entitlement;

test.each([
  ["annual", new Date("2027-01-18T09:00").getTime()],
  ["monthly", new Date("2027-02-11T09:00").getTime()],
  ["lifetime", null],
])("a purchase of the %s plan grants Premium", async (plan, expiresAt) => {
  const app = await createTestApp();

  expect(await purchasePlan(app, plan)).toBe("purchased");
  expect(getEntitlement(app)).toEqual({ premium: true, plan, expiresAt });
});

test.each([
  ["cancelled", { billingMode: "cancel" }],
  ["refused", { billingMode: "refuse" }],
  ["timeout", { billingMode: "timeout" }],
  ["sold_out", { remainingPassCount: 0 }],
])(
  "a purchase that ends in %s grants nothing",
  async (outcome, billingState) => {
    const app = await createTestApp();
    app.services.billing.store.setState(billingState);

    expect(await purchasePlan(app, "lifetime")).toBe(outcome);
    expect(getEntitlement(app)).toEqual(FREE_ENTITLEMENT);
  },
);

test("the production billing sells nothing", async () => {
  const app = await createTestApp({ billing });

  expect(await purchasePlan(app, "annual")).toBe("not_connected");
});

test("a purchase made on another device is restored", async () => {
  const app = await createTestApp();
  await app.services.billing.purchase("lifetime");

  expect(await restorePurchases(app)).toBe("restored");
  expect(getEntitlement(app).plan).toBe("lifetime");
});

test("an account without purchases has nothing to restore", async () => {
  expect(await restorePurchases(await createTestApp())).toBe(
    "nothing_to_restore",
  );
});

test("an expired subscription is nothing to restore", async () => {
  const app = await createTestApp();
  await app.services.billing.purchase("monthly");
  app.services.setCurrentTime("2027-03-01T09:00");

  expect(await restorePurchases(app)).toBe("nothing_to_restore");
});
