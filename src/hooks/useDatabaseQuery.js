import { useCallback, useEffect, useState } from "react";
import { useApp } from "./useApp";

/**
 * Returns `{ data, error, reload }` of `query(connection)`, which runs again after each commit of
 * one of the record `kinds`. Both arguments must be stable. `data` is undefined until the first result.
 */
export function useDatabaseQuery(query, kinds) {
  const { database } = useApp();
  const [result, setResult] = useState({});
  const [reloadCount, setReloadCount] = useState(0);
  const reloadQuery = useCallback(
    () => setReloadCount((count) => count + 1),
    [],
  );

  useEffect(
    () =>
      database.addCommitListener((changes) => {
        if (kinds.some((kind) => changes.kinds.has(kind))) reloadQuery();
      }),
    [database, kinds, reloadQuery],
  );

  useEffect(() => {
    let isCurrent = true;
    // A query that is replaced while it waits in the queue is skipped.
    database
      .read((connection) => isCurrent && query(connection))
      .then(
        (data) => isCurrent && setResult({ data }),
        (error) => isCurrent && setResult({ error }),
      );
    return () => {
      isCurrent = false;
    };
  }, [database, query, reloadCount]);

  return { ...result, reload: reloadQuery };
}
