import { createScheduler } from "../scheduler";

const RUN_DURATION_MS = 100;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, "random").mockReturnValue(1);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

/** Returns a scheduler whose runs give `results` in order and then succeed, and their start times. */
function createRecordingScheduler(results = []) {
  const startTimes = [];
  const scheduler = createScheduler(async () => {
    startTimes.push(Date.now());
    await new Promise((resolve) => setTimeout(resolve, RUN_DURATION_MS));
    return results[startTimes.length - 1] ?? true;
  });
  return { scheduler, startTimes };
}

test("requests during a run share one run after it", async () => {
  const { scheduler, startTimes } = createRecordingScheduler();
  scheduler.runNow();
  await jest.advanceTimersByTimeAsync(50);

  scheduler.runNow();
  scheduler.runNow();
  await jest.runAllTimersAsync();

  expect(startTimes).toEqual([0, RUN_DURATION_MS]);
});

test("edits in quick succession share one run", async () => {
  const { scheduler, startTimes } = createRecordingScheduler();

  scheduler.runSoon();
  await jest.advanceTimersByTimeAsync(200);
  scheduler.runSoon();
  await jest.runAllTimersAsync();

  expect(startTimes).toEqual([300]);
});

test("the delay between retries doubles up to one minute", async () => {
  const { scheduler, startTimes } = createRecordingScheduler(
    Array(7).fill(false),
  );

  scheduler.runNow();
  await jest.runAllTimersAsync();

  const delays = startTimes
    .slice(1)
    .map((time, index) => time - startTimes[index] - RUN_DURATION_MS);
  expect(delays).toEqual([2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
});

test("an edit does not shorten the retry delay", async () => {
  const { scheduler, startTimes } = createRecordingScheduler([false]);
  scheduler.runNow();
  await jest.advanceTimersByTimeAsync(RUN_DURATION_MS);

  scheduler.runSoon();
  await jest.runAllTimersAsync();

  expect(startTimes).toEqual([0, RUN_DURATION_MS + 2000]);
});

test("a stopped scheduler neither retries nor starts a queued run", async () => {
  const { scheduler, startTimes } = createRecordingScheduler([false]);
  scheduler.runNow();
  await jest.advanceTimersByTimeAsync(50);
  scheduler.runNow();

  scheduler.stop();
  await jest.runAllTimersAsync();

  expect(startTimes).toEqual([0]);
});
