import { FREE_ENTITLEMENT } from "../billing";
import { getEntitlementStatus, isWeekLocked } from "../premium";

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
  ["2027-01-04", 9, true],
  ["2027-01-11", 5, true],
  ["2027-01-11", 6, false],
  ["2027-01-18", 1, false],
])(
  "with week 5 of 11 January locked, startDate=%s sequenceNumber=%i has isLocked=%s",
  (startDate, sequenceNumber, expected) => {
    const lastLockedWeek = { startDate: "2027-01-11", sequenceNumber: 5 };

    expect(isWeekLocked({ startDate, sequenceNumber }, lastLockedWeek)).toBe(
      expected,
    );
  },
);
