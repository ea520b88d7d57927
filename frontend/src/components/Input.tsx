import { useState, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import {
  MAX_FONT_SCALE,
  TOUCH_SIZE,
  radius,
  space,
  useTheme,
} from "../constants/theme";
import { RoundButton } from "./Button";
import { Icon } from "./Icon";
import { dismissToast } from "./Toast";

export interface InputProps extends TextInputProps {
  /** `bare` is large text on a hairline; `compact` is a search field's height. */
  variant?: "filled" | "bare" | "compact";
  invalid?: boolean;
  left?: ReactNode;
  right?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The box that every typed value sits in. Forms use `TextField` and `NumberField`. */
export function Input({
  variant = "filled",
  invalid,
  left,
  right,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const isBare = variant === "bare";
  const resting = isBare ? colors.fieldBorder : colors.field;
  const borderColor = invalid
    ? colors.danger
    : focused
      ? colors.accent
      : resting;
  return (
    <View
      style={[
        styles.box,
        isBare
          ? styles.underlined
          : [styles.boxed, { backgroundColor: colors.field }],
        { borderColor },
      ]}
    >
      {left}
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondary}
        cursorColor={colors.accent}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          dismissToast();
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          styles[variant],
          props.multiline && styles.multiline,
          { color: colors.text },
          style,
        ]}
      />
      {right}
    </View>
  );
}

interface SearchFieldProps extends Omit<InputProps, "value" | "onChangeText"> {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const clear = (
    <RoundButton
      variant="bare"
      icon="close-circle"
      color="secondary"
      label={t("common.clearSearch")}
      onPress={() => props.onChangeText("")}
      style={styles.clear}
    />
  );
  return (
    <Input
      variant="compact"
      role="searchbox"
      aria-label={label}
      placeholder={label}
      returnKeyType="search"
      autoCorrect={false}
      left={<Icon name="magnify" size={20} color="secondary" />}
      right={props.value === "" ? null : clear}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: "row", alignItems: "center", gap: 8 },
  boxed: {
    paddingHorizontal: space.row,
    borderRadius: radius.row,
    borderWidth: 1.5,
  },
  underlined: { borderBottomWidth: 1 },
  // The box's border shows the focus, in place of the browser's outline.
  input: {
    flex: 1,
    minWidth: 0,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  filled: { minHeight: 50 },
  compact: { minHeight: TOUCH_SIZE },
  bare: { minHeight: 48, fontSize: 22, fontWeight: "600" },
  multiline: { minHeight: 96, paddingVertical: 12, textAlignVertical: "top" },
  clear: { marginRight: -space.row },
});
