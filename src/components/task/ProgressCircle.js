import { useState } from "react";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";
import { getTaskProgress } from "../../domain/tasks";
import { useAnimatedNumber } from "../../hooks/useAnimatedNumber";
import { useTheme } from "../../hooks/useTheme";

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

function AnimatedSector({ color, offset, initialOffset }) {
  const animatedOffset = useAnimatedNumber(offset, initialOffset);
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

/** Most circles in a list never change, so one is set up for animation only when it first does. */
function Sector({ color, progress }) {
  const offset = SECTOR_CIRCUMFERENCE * (1 - progress);
  const [initialOffset] = useState(offset);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && offset !== initialOffset) setHasChanged(true);

  if (hasChanged)
    return (
      <AnimatedSector
        color={color}
        offset={offset}
        initialOffset={initialOffset}
      />
    );
  return (
    progress > 0 && (
      <Circle {...SECTOR_PROPS} stroke={color} strokeDashoffset={offset} />
    )
  );
}

/** The task's circle, which fills like a clock as its steps are done. */
export function ProgressCircle({ task, size = 26 }) {
  const { colors, zones } = useTheme();
  const { text, fill } = zones[task.zone];
  const ringWidth = Math.max(2, 170 / size);
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      <Circle
        r={50 - ringWidth / 2}
        stroke={text}
        strokeWidth={ringWidth}
        fill="none"
      />
      <Sector color={fill} progress={getTaskProgress(task)} />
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
