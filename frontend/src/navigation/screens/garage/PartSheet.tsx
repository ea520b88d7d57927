import { useNavigation } from "@react-navigation/native";
import { maintenanceFormSchema } from "@ride-tracker/core/contract";
import {
  logService,
  replaceComponent,
  type Part,
} from "@ride-tracker/core/garage";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  ActionTiles,
  BottomSheet,
  PastDayField,
  SaveButton,
  Text,
  TextField,
  showToast,
  useSchemaForm,
} from "../../../components";
import { haptics } from "../../../device/haptics";
import { useStoreMutation } from "../../../hooks/useStoreMutation";
import { partName } from "../../../i18n/names";

const WORK = { service: logService, replace: replaceComponent };
type Work = keyof typeof WORK;

interface PartSheetProps {
  part: Part;
  visible: boolean;
  onClose: () => void;
}

/** A part's actions. A typed note stays here when the sheet closes, until it is saved. */
export function PartSheet({
  part,
  visible,
  onClose,
}: PartSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [work, setWork] = useState<Work>();
  const form = useSchemaForm(maintenanceFormSchema, { note: "" });
  const close = (): void => {
    onClose();
    setWork(undefined);
  };
  const log = useStoreMutation(
    async (
      store,
      { type, note, date }: { type: Work; note: string; date?: string },
    ) => {
      await WORK[type](store, part.id, note.trim(), date);
      form.reset();
      close();
      haptics.success();
      showToast(t(`garage.work.${type}.done`));
    },
  );
  const edit = (): void => {
    close();
    navigation.navigate("ComponentForm", {
      bikeId: part.bikeId,
      componentId: part.id,
    });
  };
  return (
    <BottomSheet visible={visible} title={partName(part)} onClose={close}>
      {work ? (
        <>
          <Text color="secondary">{t(`garage.work.${work}.message`)}</Text>
          <PastDayField
            form={form}
            name="date"
            label={t("garage.doneOn")}
            notBefore={part.installedAt}
          />
          <TextField
            form={form}
            name="note"
            label={t("garage.note")}
            multiline
          />
          <SaveButton
            label={t(`garage.work.${work}.confirm`)}
            saving={log}
            onPress={form.handleSubmit((values) =>
              log.mutate({ type: work, ...values }),
            )}
          />
        </>
      ) : (
        <ActionTiles
          actions={[
            {
              icon: "wrench",
              label: t("garage.work.service.action"),
              onPress: () => setWork("service"),
            },
            {
              icon: "autorenew",
              label: t("garage.work.replace.action"),
              onPress: () => setWork("replace"),
            },
            { icon: "pencil", label: t("common.edit"), onPress: edit },
          ]}
        />
      )}
    </BottomSheet>
  );
}
