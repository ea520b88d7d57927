import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import mark from "../constants/mark.json";
import { useTheme, type ColorName } from "../constants/theme";

/** A bike whose frame is a hill profile. `scripts/drawIcons.js` makes the icons from the same shapes. */
export function Mark({
  size,
  color = "text",
}: {
  size: number;
  color?: ColorName;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${mark.size} ${mark.size}`}>
        <G
          fill="none"
          stroke={colors[color]}
          strokeWidth={mark.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {mark.wheels.map((wheel) => (
            <Circle key={wheel.cx} {...wheel} />
          ))}
          <Path d={mark.frame} />
        </G>
        <Circle {...mark.dot} fill={colors.live} />
      </Svg>
    </View>
  );
}
