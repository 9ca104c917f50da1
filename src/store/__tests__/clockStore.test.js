import { createFakeLifecycle } from "../../../dev/fakes/lifecycle";
import { describeInTimeZones } from "../../../dev/testing/timeZones";
import { addDaysToDate } from "../../domain/dates";
import { createClockStore, startClock } from "../clockStore";

const HOUR_MS = 3_600_000;

function startClockAt(time) {
  jest.useFakeTimers({ now: new Date(time) });
  const clock = createClockStore(Date.now());
  const lifecycle = createFakeLifecycle();
  const stopClock = startClock({
    services: { lifecycle, getCurrentTime: () => Date.now() },
    stores: { clock },
  });
  return { clock, lifecycle, stopClock };
}

afterEach(() => jest.useRealTimers());

describeInTimeZones(({ shortDay, longDay }) => {
  describe.each([
    { date: shortDay, hourCount: 23 },
    { date: longDay, hourCount: 25 },
  ])("on a day of $hourCount hours", ({ date, hourCount }) => {
    test("today stays until the last millisecond", () => {
      const { clock } = startClockAt(`${date}T00:00`);

      jest.advanceTimersByTime(hourCount * HOUR_MS - 1);

      expect(clock.getState().today).toBe(date);
    });

    test("today changes at midnight", () => {
      const { clock } = startClockAt(`${date}T00:00`);

      jest.advanceTimersByTime(hourCount * HOUR_MS);

      expect(clock.getState().today).toBe(addDaysToDate(date, 1));
    });
  });
});

test("today changes when the app enters the foreground", () => {
  const { clock, lifecycle } = startClockAt("2027-01-11T09:00");
  jest.setSystemTime(new Date("2027-01-14T09:00"));

  lifecycle.enterForeground();

  expect(clock.getState().today).toBe("2027-01-14");
});

test("stopping leaves no timer", () => {
  const { lifecycle, stopClock } = startClockAt("2027-01-11T09:00");
  lifecycle.enterForeground();

  stopClock();

  expect(jest.getTimerCount()).toBe(0);
});
