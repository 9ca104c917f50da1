import { readFileSync } from "node:fs";
import { join } from "node:path";

import plans from "../../samples/plans.json";
import revision from "../../samples/revision.json";
import laterReading from "../../samples/weekly-page-later.json";
import firstReading from "../../samples/weekly-page.json";
import { setUpFakeServer } from "./fakeServerClient";

const { sendRequest } = setUpFakeServer();

const readPage = (name) =>
  readFileSync(join(__dirname, `../../samples/${name}.jpg`));

function uploadPhoto(content) {
  const formData = new FormData();
  formData.append("file", new Blob([content]), "page.jpg");
  return sendRequest("POST", "/media", { formData });
}

function sortCapture(fields) {
  return sendRequest("POST", "/ai/sort", {
    json: { capturedOn: "2027-01-11", ...fields },
  });
}

test.each([
  ["weekly-page", firstReading],
  ["weekly-page-later", laterReading],
])("returns the reading of %s.jpg", async (name, expected) => {
  const { mediaId } = (await uploadPhoto(readPage(name))).body;

  expect((await sortCapture({ mediaIds: [mediaId] })).body).toEqual(expected);
});

test("accepts a media id once", async () => {
  const { mediaId } = (await uploadPhoto(readPage("weekly-page"))).body;
  await sortCapture({ mediaIds: [mediaId] });

  const { body } = await sortCapture({ mediaIds: [mediaId] });

  expect(body.error).toBe("media_not_found");
});

test.each([
  ["empty_file", ""],
  ["unsupported_image", "buy milk"],
  ["corrupt_image", readPage("weekly-page").subarray(0, 30)],
  ["payload_too_large", Buffer.alloc(11 * 1024 * 1024)],
])("rejects a bad upload with %s", async (expectedCode, content) => {
  expect((await uploadPhoto(content)).body.error).toBe(expectedCode);
});

test.each([
  [{ text: "buy milk" }, "ai_not_configured"],
  [{ text: null }, "invalid_request"],
  [{ text: "buy milk", capturedOn: "Monday" }, "invalid_request"],
])("answers the sort request %j with %s", async (fields, expectedCode) => {
  expect((await sortCapture(fields)).body.error).toBe(expectedCode);
});

test.each([
  ["Tax filing", plans.tax],
  ["Write press note", plans.write],
  ["Call Sam", plans.call],
  ["Fix syntax", plans.default],
])("selects the plan for %s by keyword", async (title, expected) => {
  const { body } = await sendRequest("POST", "/ai/plan", { json: { title } });

  expect(body).toEqual(expected);
});

test("replaces the first undone step in a revision", async () => {
  const steps = ["a", "b", "c"].map((id) => ({
    id,
    text: id,
    minutes: 5,
    isDone: id === "a",
  }));
  const json = { title: "Workshop", steps, change: "meeting moved" };

  const { body } = await sendRequest("POST", "/ai/revise", { json });

  expect(body.steps).toEqual([
    ...revision.steps,
    { id: "c", text: "c", minutes: 5 },
  ]);
});

test("marks a canned response with a header that browsers can read", async () => {
  const { headers } = await sendRequest("POST", "/ai/plan", {
    json: { title: "Tax filing" },
  });

  expect(headers.get("X-Sample-Response")).toBe("true");
  expect(headers.get("Access-Control-Expose-Headers")).toBe(
    "X-Sample-Response",
  );
});
