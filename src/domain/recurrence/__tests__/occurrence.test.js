import { getNextOccurrenceId } from "../occurrence";

test("the next id is a fixed UUID v5, so that app versions agree on it", () => {
  expect(getNextOccurrenceId("0b6e1c1e-5a55-4c3f-9d52-7f0f5d1c2a10")).toBe(
    "036fade2-ffa2-55bc-9bfa-d0b2208d5ff7",
  );
});
