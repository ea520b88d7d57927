import type { PropsWithChildren, ReactNode } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Text } from "../Text";
import type { SchemaForm } from "./useSchemaForm";

export interface FieldProps<Values extends FieldValues> {
  form: SchemaForm<Values>;
  name: FieldPath<Values>;
  label: string;
  /** When a title or overline above already says it. */
  hideLabel?: boolean;
  hint?: string;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  children,
}: PropsWithChildren<{
  label: string;
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}>): ReactNode {
  return (
    <View style={styles.field}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text variant="label" color="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption">{hint}</Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
