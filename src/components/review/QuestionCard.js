import { View } from "react-native";
import { ButtonRow } from "../common/ButtonRow";
import { PillButton } from "../common/PillButton";
import { Text } from "../common/Text";
import { useStyles } from "./QuestionCard.styles";

/** `item` is the line that `question` is about. */
export function QuestionCard({ question, item, onAnswer }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={question.prompt} style={styles.card}>
      {question.type === "transcription" && (
        <Text variant="bodyMedium">{item.title}</Text>
      )}
      <Text variant="callout">{question.prompt}</Text>
      <ButtonRow>
        {question.options.map((option, index) => {
          const isSelected = index === question.answerIndex;
          return (
            <PillButton
              key={index}
              role="radio"
              aria-checked={isSelected}
              label={option}
              icon={isSelected ? "check" : undefined}
              isSelected={isSelected}
              onPress={() => onAnswer(index)}
            />
          );
        })}
      </ButtonRow>
    </View>
  );
}
