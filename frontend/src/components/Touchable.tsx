import type { ReactNode } from "react";
import {
  Platform,
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  /** It saves or starts something, so a second tap on the same spot must not reach whatever is there by then. */
  commits?: boolean;
}

const DOUBLE_TAP_MS = 500;
const DOUBLE_TAP_POINTS = 32;
let lastCommit = { at: -Infinity, x: 0, y: 0 };

function onSingleTap(
  { onPress, commits }: TouchableProps,
  event: GestureResponderEvent,
): void {
  // A key press has no place. A browser puts it at 0, 0.
  const x = event?.nativeEvent?.pageX || NaN;
  const y = event?.nativeEvent?.pageY || NaN;
  const at = performance.now();
  if (
    at - lastCommit.at < DOUBLE_TAP_MS &&
    Math.hypot(x - lastCommit.x, y - lastCommit.y) < DOUBLE_TAP_POINTS
  )
    return;
  if (commits) lastCommit = { at, x, y };
  onPress?.(event);
}

/** react-native-web presses only buttons on the space bar, which is the key of checkboxes, radios and switches. */
function spaceBarProps({ role, disabled, onPress }: TouchableProps): object {
  if (Platform.OS !== "web" || !role || role === "button" || disabled)
    return {};
  return {
    onKeyDown(event: GestureResponderEvent & { key: string }) {
      if (event.key !== " ") return;
      event.preventDefault();
      onPress?.(event);
    },
  };
}

/** A button without looks of its own, which dims while pressed or disabled. */
export function Touchable({
  style,
  commits,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...spaceBarProps(props)}
      {...props}
      onPress={(event) => onSingleTap({ ...props, commits }, event)}
      style={({ pressed }) => [
        style,
        props.disabled ? { opacity: 0.4 } : pressed && { opacity: 0.7 },
      ]}
    />
  );
}
