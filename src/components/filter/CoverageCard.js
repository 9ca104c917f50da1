import { View } from "react-native";
import { getCoverage } from "../../domain/coverage";
import { useApp } from "../../hooks/useApp";
import { useFilterTag } from "../../hooks/useFilterTag";
import { useLayout } from "../../hooks/useLayout";
import { shareStatusReport } from "../../store/filterActions";
import { maxFontScales } from "../../theme";
import { Card } from "../common/Card";
import { IconButton } from "../common/IconButton";
import { PillButton } from "../common/PillButton";
import { ProgressBar } from "../common/ProgressBar";
import { Text } from "../common/Text";
import { useStyles } from "./CoverageCard.styles";

/** The done share of the filtered Board's `tasks`, with the Status report button. */
export function CoverageCard({ tasks }) {
  const styles = useStyles();
  const app = useApp();
  const tag = useFilterTag();
  const ReportButton = useLayout().isCompact ? IconButton : PillButton;
  const { doneCount, totalCount, percent } = getCoverage(tasks);

  if (totalCount === 0) return null;
  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.coverage}>
        <Text
          variant="caption"
          maxFontSizeMultiplier={maxFontScales.header}
          color="secondaryText"
        >
          <Text
            variant="captionStrong"
            maxFontSizeMultiplier={maxFontScales.header}
          >
            {percent}% covered
          </Text>
          {` · ${doneCount} of ${totalCount}`}
        </Text>
        <ProgressBar progress={percent / 100} color={tag.color} />
      </View>
      <ReportButton
        icon="share"
        label="Status report"
        onPress={() => shareStatusReport(app, tag)}
      />
    </Card>
  );
}
