import {
  getStoredTags,
  getStoredTasks,
} from "../../../dev/testing/createTestApp";
import { seedTasks } from "../../../dev/testing/seedTasks";
import { setUpSyncServer, syncDevices } from "../../../dev/testing/syncDevices";
import { writeRecords } from "../../db/records";

const { createDevices } = setUpSyncServer();

const SMALLER_ID = "00000000-0000-4000-8000-000000000001";
const LARGER_ID = "00000000-0000-4000-8000-000000000002";

let deviceA;
let deviceB;

function writeTag(device, fields) {
  return device.database.write((transaction) =>
    writeRecords(transaction, "tag", [{ color: "#378ADD", ...fields }]),
  );
}

function getTagIdsOfTasks(device) {
  return getStoredTasks(device).map((task) => task.tagIds);
}

beforeEach(async () => {
  [deviceA, deviceB] = await createDevices(2);
  await writeTag(deviceA, {
    id: SMALLER_ID,
    name: "Launch",
    aliases: ["release"],
  });
  await writeTag(deviceB, { id: LARGER_ID, name: "launch", aliases: ["v1"] });
});

test("the same tag made on both devices is one tag", async () => {
  await seedTasks(deviceA, [{ title: "From A", tagNames: ["Launch"] }]);
  await seedTasks(deviceB, [{ title: "From B", tagNames: ["launch"] }]);

  await syncDevices(deviceA, deviceB, deviceA);

  for (const device of [deviceA, deviceB]) {
    expect(getStoredTags(device)).toMatchObject([
      { id: SMALLER_ID, name: "Launch" },
    ]);
    expect(getTagIdsOfTasks(device)).toEqual([[SMALLER_ID], [SMALLER_ID]]);
  }
});

test("the kept tag has the aliases of both", async () => {
  await syncDevices(deviceA, deviceB, deviceA);

  expect(getStoredTags(deviceA)[0].aliases).toEqual(["release", "v1"]);
});

test("a TaskTag that arrives after the merge is repointed", async () => {
  await syncDevices(deviceB, deviceA);
  await seedTasks(deviceB, [{ title: "From B", tagNames: ["launch"] }]);

  await syncDevices(deviceB, deviceA);

  expect(getTagIdsOfTasks(deviceA)).toEqual([[SMALLER_ID]]);
});

test("a late TaskTag revives its tag if the kept tag was renamed", async () => {
  await syncDevices(deviceB, deviceA);
  await writeTag(deviceA, { id: SMALLER_ID, name: "Website" });
  await seedTasks(deviceB, [{ title: "From B", tagNames: ["launch"] }]);

  await syncDevices(deviceA, deviceB, deviceA);

  expect(getStoredTags(deviceA).map((tag) => tag.name)).toEqual([
    "launch",
    "Website",
  ]);
});
