import { RECORD_KINDS } from "../domain/records";
import { truncateWriteAheadLog } from "./writeAheadLog";

/** Deletes the rows of every table, and their copies in the write-ahead log. */
export async function clearDatabase(database) {
  await database.write(async (transaction) => {
    const tables = await transaction.getAllAsync(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );
    for (const { name } of tables)
      await transaction.runAsync(`DELETE FROM "${name}"`);
    RECORD_KINDS.forEach((kind) => transaction.changes.kinds.add(kind));
  });
  await truncateWriteAheadLog(database);
}
