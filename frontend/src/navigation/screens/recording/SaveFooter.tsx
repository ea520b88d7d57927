import { isDiskFull } from "@ride-tracker/core/store";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  ActionBar,
  Button,
  Notice,
  type ButtonProps,
} from "../../../components";
import { DiscardRide } from "./DiscardRide";
import type { RideSaving } from "./useSaveRide";

/** A button of the action bar that saves the ride, and `then` shows the list or shares it. */
export function SaveRideButton({
  saving: { save, name },
  then,
  ...button
}: ButtonProps & { saving: RideSaving; then: "list" | "share" }): ReactNode {
  return (
    <Button
      size="medium"
      busy={save.isPending && save.variables === then}
      disabled={!name.loaded || (save.isPending && save.variables !== then)}
      onPress={() => save.mutate(then)}
      {...button}
    />
  );
}

/** The action bar, if there are actions, with Discard always in view below it. */
export function SaveFooter({
  saving,
  children,
}: PropsWithChildren<{ saving: RideSaving }>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {saving.save.isError && (
        <Notice
          tone="error"
          title={t("recording.finish.saveFailed")}
          message={t(
            isDiskFull(saving.save.error)
              ? "recording.finish.saveFailedFull"
              : "recording.finish.saveFailedMessage",
          )}
        />
      )}
      <View>
        {children ? <ActionBar>{children}</ActionBar> : null}
        <DiscardRide onDiscarded={saving.onDiscarded} />
      </View>
    </>
  );
}
