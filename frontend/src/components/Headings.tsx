import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";

export interface TitleBlockProps {
  overline?: string;
  title: string;
  hint?: string;
}

export function TitleBlock({
  overline,
  title,
  hint,
}: TitleBlockProps): ReactNode {
  return (
    <View style={styles.titleBlock}>
      {overline ? <Text variant="overline">{overline}</Text> : null}
      <Text variant="title">{title}</Text>
      {hint ? <Text color="secondary">{hint}</Text> : null}
    </View>
  );
}

/** Content under an overline, with an optional gray `note` opposite it. */
export function Section({
  title,
  note,
  children,
}: PropsWithChildren<{ title: string; note?: string }>): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text variant="overline" role="heading" style={styles.title}>
          {title}
        </Text>
        {note ? (
          <Text variant="label" tabular>
            {note}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  titleBlock: { gap: 6 },
  section: { gap: 10 },
  heading: { flexDirection: "row", alignItems: "baseline", gap: 12 },
  title: { flex: 1 },
});
