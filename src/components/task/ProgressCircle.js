import { useState } from "react";
import { View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";
import { getTaskProgress } from "../../domain/tasks";
import { useAnimatedNumber } from "../../hooks/useAnimatedNumber";
import { useTheme } from "../../hooks/useTheme";
import { useStyles } from "./ProgressCircle.styles";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

// The sector is the dashed stroke of a circle whose stroke width is its diameter.
const SECTOR_RADIUS = 17.5;
const SECTOR_CIRCUMFERENCE = 2 * Math.PI * SECTOR_RADIUS;
const SECTOR_PROPS = {
  r: SECTOR_RADIUS,
  transform: "rotate(-90)",
  strokeWidth: 2 * SECTOR_RADIUS,
  strokeDasharray: SECTOR_CIRCUMFERENCE,
  fill: "none",
};

const getDashOffset = (progress) => SECTOR_CIRCUMFERENCE * (1 - progress);

function StaticSector({ color, progress }) {
  return (
    <Circle
      {...SECTOR_PROPS}
      stroke={color}
      strokeDashoffset={getDashOffset(progress)}
    />
  );
}

function AnimatedSector({ color, progress, initialProgress }) {
  const animatedOffset = useAnimatedNumber(
    getDashOffset(progress),
    getDashOffset(initialProgress),
  );
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: animatedOffset.get(),
  }));
  return (
    <AnimatedCircle
      {...SECTOR_PROPS}
      stroke={color}
      animatedProps={animatedProps}
    />
  );
}

function CheckMark() {
  return (
    <Path
      d="M-16 1L-5 12L16 -11"
      stroke={useTheme().colors.background}
      strokeWidth={8}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    />
  );
}

/**
 * The task's circle, which fills like a clock as its steps are done. Most circles in a list are
 * empty and never change, so the SVG and its animation mount only when they are needed.
 */
export function ProgressCircle({ task, size = 26 }) {
  const styles = useStyles();
  const { text, fill } = useTheme().zones[task.zone];
  const progress = getTaskProgress(task);
  const [initialProgress] = useState(progress);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && progress !== initialProgress) setHasChanged(true);

  const Sector = hasChanged ? AnimatedSector : StaticSector;
  const ringStyle = {
    width: size,
    height: size,
    borderWidth: Math.max(2, Math.round(size / 50)),
    borderColor: text,
  };
  return (
    <View style={[styles.ring, ringStyle]}>
      {(progress > 0 || hasChanged) && (
        <Svg
          width={size}
          height={size}
          viewBox="-50 -50 100 100"
          style={styles.drawing}
        >
          <Sector
            color={fill}
            progress={progress}
            initialProgress={initialProgress}
          />
          {task.isDone && <CheckMark />}
        </Svg>
      )}
    </View>
  );
}
