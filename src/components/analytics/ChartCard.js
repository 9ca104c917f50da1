import { View } from "react-native";
import { Card } from "../common/Card";
import { Text } from "../common/Text";

export function ChartCard({ title, caption, children }) {
  return (
    <Card>
      <View>
        <Text role="heading" variant="bodyMedium">
          {title}
        </Text>
        {Boolean(caption) && (
          <Text variant="caption" color="secondaryText">
            {caption}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}
