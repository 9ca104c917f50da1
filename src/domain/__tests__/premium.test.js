import { FREE_ENTITLEMENT } from "../billing";
import { getEntitlementStatus, getFirstFreeSequenceNumber } from "../premium";

const NOW = 1000;

test.each([
  [FREE_ENTITLEMENT, "free"],
  [{ premium: true, plan: "lifetime", expiresAt: null }, "active"],
  [{ premium: true, plan: "monthly", expiresAt: NOW + 1 }, "active"],
  [{ premium: true, plan: "monthly", expiresAt: NOW }, "expired"],
  [{ premium: false, plan: "lifetime", expiresAt: null }, "expired"],
])("the status of %j is %s", (entitlement, expectedStatus) => {
  expect(getEntitlementStatus(entitlement, NOW)).toBe(expectedStatus);
});

test.each([
  [0, 1],
  [4, 1],
  [5, 2],
  [8, 5],
])(
  "with %i closed weeks, the free plan opens those from number %i",
  (closedWeekCount, expectedNumber) => {
    const openWeek = { sequenceNumber: closedWeekCount + 1 };

    expect(getFirstFreeSequenceNumber(openWeek)).toBe(expectedNumber);
  },
);
