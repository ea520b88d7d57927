import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, ErrorNotice } from "../../../components";
import { haptics } from "../../../device/haptics";
import { useStartRide } from "../../../hooks/useStartRide";
import { canSimulate } from "../../../recorder";
import { useAppSelector } from "../../../state/store";

export function StartRide(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasRide = useAppSelector((state) => state.recording.ride !== null);
  const start = useStartRide();
  const open = (): void => navigation.navigate("Recording");
  const begin = (simulated: boolean): void => {
    haptics.impact();
    start.mutate({ simulated }, { onSuccess: open });
  };

  if (hasRide && !start.isPending)
    return (
      <Button
        variant="outline"
        label={t("recording.openRide")}
        onPress={open}
      />
    );
  return (
    <View style={styles.actions}>
      <ErrorNotice error={start.error} title={t("recording.startFailed")} />
      <Button
        variant="outline"
        icon="play"
        label={t("recording.start")}
        busy={start.isPending}
        onPress={() => begin(false)}
      />
      {canSimulate && (
        <Button
          variant="link"
          label={t("recording.simulate")}
          disabled={start.isPending}
          onPress={() => begin(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: 4 } });
