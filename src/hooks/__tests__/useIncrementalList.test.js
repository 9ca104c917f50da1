import { act, renderHook } from "@testing-library/react-native";
import { BATCH_SIZE, useIncrementalList } from "../useIncrementalList";

const createItems = (prefix, length) =>
  Array.from({ length }, (_, index) => `${prefix}${index}`);

const ITEMS = createItems("item", 20);

function renderList() {
  return renderHook((items) => useIncrementalList(items, String), {
    initialProps: ITEMS,
  });
}

function renderCompleteList() {
  const hook = renderList();
  for (let index = 0; index < ITEMS.length; index += BATCH_SIZE)
    act(() => jest.runOnlyPendingTimers());
  return hook;
}

test("starts with one batch", () => {
  expect(renderList().result.current).toEqual(ITEMS.slice(0, BATCH_SIZE));
});

test("grows to all items", () => {
  expect(renderCompleteList().result.current).toEqual(ITEMS);
});

test("includes an appended item at once", () => {
  const hook = renderCompleteList();

  hook.rerender([...ITEMS, "appended"]);

  expect(hook.result.current).toEqual([...ITEMS, "appended"]);
});

test("includes one batch of items that replace the others", () => {
  const hook = renderCompleteList();

  hook.rerender(createItems("replacement", 20));

  expect(hook.result.current).toEqual(createItems("replacement", BATCH_SIZE));
});
