import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AddCard, Bar, Card, Notice, Screen, Text } from "../../../components";
import { useFileReading } from "../../../hooks/useFileReading";
import type { RouteProps } from "../../routes";
import { BatchImport } from "./BatchImport";
import { fileErrorText } from "./fileErrorText";
import { ImportReview } from "./ImportReview";

export function ImportScreen({
  route,
  navigation,
}: RouteProps<"Import">): ReactNode {
  const { t } = useTranslation();
  const { reading, chooseFile } = useFileReading();
  if (reading.status === "batch")
    return <BatchImport files={reading.files} onDone={navigation.goBack} />;
  if (reading.status === "read") {
    return (
      <ImportReview
        prepared={reading.prepared}
        preferred={route.params?.as}
        navigation={navigation}
        onChooseAnother={chooseFile}
      />
    );
  }
  return (
    <Screen back="close" title={t("files.title")} hint={t("files.hint")}>
      {reading.status === "failed" && (
        <Notice
          tone="error"
          title={reading.fileName}
          message={fileErrorText(reading.error)}
        />
      )}
      {reading.status === "reading" ? (
        <Card style={styles.progress}>
          <Text variant="rowTitle">{reading.fileName}</Text>
          <Bar progress={reading.done} label={t("files.reading")} />
          <Text variant="small" color="secondary">
            {t("files.reading")}
          </Text>
        </Card>
      ) : (
        <AddCard label={t("files.choose")} onPress={chooseFile} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { gap: 12 } });
