import { useStore } from "zustand";
import { RowGroup } from "../../src/components/common/Row";
import { SwitchRow } from "../../src/components/common/SelectionControls";
import { Sheet } from "../../src/components/common/Sheet";
import { useApp } from "../../src/hooks/useApp";
import { refreshPremium } from "../../src/store/premiumStore";
import { BillingControls } from "./BillingControls";
import { SampleDataRow } from "./SampleDataRow";
import { switchStore } from "./switchStore";

export function DeveloperSheet({ onClose, onSampleDataLoad }) {
  const app = useApp();
  const switches = useStore(switchStore);

  function updateSwitches(changes) {
    switchStore.setState(changes);
    refreshPremium(app);
  }

  return (
    <Sheet title="Developer menu" onClose={onClose}>
      <RowGroup>
        <SampleDataRow onLoad={onSampleDataLoad} />
        <SwitchRow
          icon="wifi-off"
          label="Go offline"
          description="Fails every request"
          isChecked={switches.isOffline}
          onChange={(isOffline) => updateSwitches({ isOffline })}
        />
        <SwitchRow
          icon="flag"
          label="Premium flag"
          description="Turns on the free plan’s limits"
          isChecked={switches.isPremiumFlagForced}
          onChange={(isPremiumFlagForced) =>
            updateSwitches({ isPremiumFlagForced })
          }
        />
      </RowGroup>
      <BillingControls switches={switches} onChange={updateSwitches} />
    </Sheet>
  );
}
