import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";
import { getTaskProgress } from "../../domain/tasks";
import { useAnimatedNumber } from "../../hooks/useAnimatedNumber";
import { useTheme } from "../../hooks/useTheme";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

// The sector is the stroke of a circle whose stroke width is its diameter.
const SECTOR_RADIUS = 17.5;
const SECTOR_CIRCUMFERENCE = 2 * Math.PI * SECTOR_RADIUS;

/** The task's circle, which fills like a clock as its steps are done. */
export function ProgressCircle({ task, size = 26 }) {
  const { colors, zones } = useTheme();
  const { text, fill } = zones[task.zone];
  const ringWidth = Math.max(2, 170 / size);
  const progress = useAnimatedNumber(getTaskProgress(task));
  const sectorProps = useAnimatedProps(() => ({
    strokeDashoffset: SECTOR_CIRCUMFERENCE * (1 - progress.get()),
  }));

  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      <Circle
        r={50 - ringWidth / 2}
        stroke={text}
        strokeWidth={ringWidth}
        fill="none"
      />
      <AnimatedCircle
        r={SECTOR_RADIUS}
        transform="rotate(-90)"
        stroke={fill}
        strokeWidth={2 * SECTOR_RADIUS}
        strokeDasharray={SECTOR_CIRCUMFERENCE}
        fill="none"
        animatedProps={sectorProps}
      />
      {task.isDone && (
        <Path
          d="M-16 1L-5 12L16 -11"
          stroke={colors.background}
          strokeWidth={8}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
      )}
    </Svg>
  );
}
