import type { Stored } from "@ride-tracker/core/store";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RoundButton, showToast } from "../../../components";
import { haptics } from "../../../device/haptics";
import { useEditRide } from "../../../hooks/useTrips";

export function FavoriteStar({
  ride,
  variant,
}: {
  ride: Stored<"ride">;
  variant: "bare" | "card";
}): ReactNode {
  const { t } = useTranslation();
  const edit = useEditRide(ride.id);
  return (
    <RoundButton
      variant={variant}
      role="checkbox"
      aria-checked={ride.favorite}
      label={t("trips.favorite")}
      icon={ride.favorite ? "star" : "star-outline"}
      color={ride.favorite ? "gold" : "secondary"}
      onPress={() => {
        haptics.select();
        edit.mutate(
          { favorite: !ride.favorite },
          { onError: () => showToast(t("trips.changeFailed")) },
        );
      }}
    />
  );
}
