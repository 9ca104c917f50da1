import { useState } from "react";
import { useAppStore } from "../../hooks/useApp";
import { isSignedIn } from "../../store/accountActions";
import { Row, RowGroup } from "../common/Row";
import { DeleteAllDataSheet, DeleteCloudDataSheet } from "./DeleteDataSheets";

export function DeleteDataRows() {
  const account = useAppStore("sync", (state) => state.account);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <RowGroup>
        {isSignedIn(account) && (
          <Row
            isDestructive
            icon="cloud-off"
            label="Delete cloud data"
            onPress={() => setOpenSheet("cloud")}
          />
        )}
        <Row
          isDestructive
          icon="alert-triangle"
          label="Delete all data"
          onPress={() => setOpenSheet("all")}
        />
      </RowGroup>
      {openSheet === "cloud" && (
        <DeleteCloudDataSheet account={account} onClose={closeSheet} />
      )}
      {openSheet === "all" && (
        <DeleteAllDataSheet account={account} onClose={closeSheet} />
      )}
    </>
  );
}
