import { View } from "react-native";
import { useLayout } from "../../hooks/useLayout";
import { Icon } from "../common/Icon";
import { Logo } from "../common/Logo";
import { ScreenBody } from "../common/Screen";
import { Text } from "../common/Text";
import { useStyles } from "./PaywallBody.styles";

const BENEFITS = [
  { icon: "camera", label: "Scan as many pages as you like" },
  { icon: "list", label: "A plan for every big task" },
  { icon: "book-open", label: "Every week you’ve ever finished" },
];

/** What every state of the Paywall starts with: `notice` or else the logo, `title` and the benefits. */
export function PaywallBody({
  title = "Quadrille Premium",
  notice,
  isCentered = false,
  children,
}) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  return (
    <ScreenBody style={[styles.body, isCentered && styles.centeredBody]}>
      {notice}
      <View style={styles.introduction}>
        {!notice && !isCompact && <Logo size={isCentered ? 100 : 60} />}
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <View style={styles.benefits}>
          {BENEFITS.map(({ icon, label }) => (
            <View key={icon} style={styles.benefit}>
              <Icon name={icon} color="highlight" />
              <Text style={styles.benefitLabel}>{label}</Text>
            </View>
          ))}
        </View>
      </View>
      {children}
    </ScreenBody>
  );
}
