import { View } from "react-native";
import { SectionLabel } from "../../src/components/common/Headers";
import { PillButton } from "../../src/components/common/PillButton";
import { useApp } from "../../src/hooks/useApp";
import { INITIAL_BILLING_STATE } from "../fakes/billing";
import { useStyles } from "./BillingControls.styles";

const MODE_LABELS = {
  accept: "Accept",
  cancel: "Cancel",
  refuse: "Refuse",
  timeout: "Time out",
  unreachable: "No prices",
  notConnected: "Not on sale",
};

export function BillingControls({ switches, onChange }) {
  const styles = useStyles();
  const { getCurrentTime } = useApp().services;

  function expireSubscription() {
    const expiresAt = getCurrentTime();
    onChange({ entitlement: { premium: false, plan: "annual", expiresAt } });
  }

  function resetPurchases() {
    const { entitlement, remainingPassCount } = INITIAL_BILLING_STATE;
    onChange({ entitlement, remainingPassCount });
  }

  return (
    <>
      <View>
        <SectionLabel>Billing response</SectionLabel>
        <View
          role="radiogroup"
          aria-label="Billing response"
          style={styles.pills}
        >
          {Object.entries(MODE_LABELS).map(([billingMode, label]) => (
            <PillButton
              key={billingMode}
              role="radio"
              label={label}
              aria-checked={billingMode === switches.billingMode}
              isSelected={billingMode === switches.billingMode}
              onPress={() => onChange({ billingMode })}
            />
          ))}
        </View>
      </View>
      <View>
        <SectionLabel>Purchases</SectionLabel>
        <View style={styles.pills}>
          <PillButton
            label="Sell out passes"
            isDisabled={switches.remainingPassCount === 0}
            onPress={() => onChange({ remainingPassCount: 0 })}
          />
          <PillButton
            label="Expire Premium"
            isDisabled={!switches.entitlement.premium}
            onPress={expireSubscription}
          />
          <PillButton label="Reset" onPress={resetPurchases} />
        </View>
      </View>
    </>
  );
}
