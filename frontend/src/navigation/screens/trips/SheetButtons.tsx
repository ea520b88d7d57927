import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components";

export function SheetButtons({
  onClear,
  onDone,
}: {
  onClear(): void;
  onDone(): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        variant="plain"
        label={t("trips.filter.clear")}
        onPress={onClear}
        style={styles.button}
      />
      <Button label={t("common.done")} onPress={onDone} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 10 },
  button: { flex: 1 },
});
