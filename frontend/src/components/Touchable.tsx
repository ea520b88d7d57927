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
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...spaceBarProps(props)}
      {...props}
      style={({ pressed }) => [
        style,
        props.disabled ? { opacity: 0.4 } : pressed && { opacity: 0.7 },
      ]}
    />
  );
}
