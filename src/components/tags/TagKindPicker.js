import { View } from "react-native";
import { TAG_KINDS } from "../../domain/tags";
import { ButtonRow } from "../common/ButtonRow";
import { PillButton } from "../common/PillButton";

export function TagKindPicker({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Kind">
      <ButtonRow>
        {TAG_KINDS.map(({ kind, label }) => (
          <PillButton
            key={kind}
            role="radio"
            label={label}
            isSelected={kind === value}
            aria-checked={kind === value}
            onPress={() => onChange(kind)}
          />
        ))}
      </ButtonRow>
    </View>
  );
}
