import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  TOUCH_SIZE,
  radius,
  useTheme,
  type ColorName,
} from "../constants/theme";
import { haptics } from "../device/haptics";
import { Chip, ChipRow } from "./Chip";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line; only option cards show it. */
  hint?: string;
  icon?: IconName;
  disabled?: boolean;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

const inkOf = (chosen: boolean): ColorName => (chosen ? "onAccent" : "text");

function radioProps<Value>(
  option: Option<Value>,
  { value, onChange }: ChoiceProps<Value>,
): TouchableProps {
  return {
    role: "radio",
    "aria-checked": option.value === value,
    disabled: option.disabled,
    onPress: () => {
      haptics.select();
      onChange(option.value);
    },
  };
}

export function Segments<Value>(props: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={[styles.segments, { backgroundColor: colors.field }]}
    >
      {props.options.map((option) => {
        const chosen = option.value === props.value;
        const ink = inkOf(chosen);
        return (
          <Touchable
            key={String(option.value)}
            {...radioProps(option, props)}
            style={styles.segment}
          >
            <View
              style={[
                styles.thumb,
                chosen && { backgroundColor: colors.accent },
              ]}
            >
              <Text variant="chip" color={ink} center>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

export function ChipChoice<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipRow>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            disabled={option.disabled}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

export function OptionCards<Value>(props: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.cards}>
      {props.options.map((option) => {
        const chosen = option.value === props.value;
        const ink = inkOf(chosen);
        return (
          <Touchable
            key={String(option.value)}
            {...radioProps(option, props)}
            style={[
              styles.card,
              {
                backgroundColor: chosen ? colors.accent : colors.card,
                borderColor: chosen ? colors.accent : colors.separator,
              },
            ]}
          >
            {option.icon && <Icon name={option.icon} size={26} color={ink} />}
            <View style={styles.cardText}>
              <Text variant="button" color={ink}>
                {option.label}
              </Text>
              {option.hint ? (
                <Text variant="caption" color={chosen ? ink : "secondary"}>
                  {option.hint}
                </Text>
              ) : null}
            </View>
            {chosen && <Icon name="check-circle" size={26} color={ink} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: "row", borderRadius: 10 },
  segment: { flex: 1, minHeight: TOUCH_SIZE, padding: 3 },
  thumb: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: 4,
    borderRadius: 8,
  },
  cards: { gap: 10 },
  card: {
    minHeight: 64,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderRadius: radius.card,
    borderWidth: 1.5,
  },
  cardText: { flex: 1, gap: 2 },
});
