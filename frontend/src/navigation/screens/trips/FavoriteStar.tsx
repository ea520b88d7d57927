import type { Stored } from "@ride-tracker/core/store";
import { useState, type ReactNode } from "react";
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
  // A list scrolled far takes a second to be read again, so a press shows at once.
  const [pressed, setPressed] = useState<{ on: object; favorite: boolean }>();
  const { favorite } = pressed?.on === ride ? pressed : ride;
  const onError = (): void => {
    setPressed(undefined);
    showToast(t("trips.changeFailed"));
  };
  return (
    <RoundButton
      variant={variant}
      role="checkbox"
      aria-checked={favorite}
      label={t("trips.favorite")}
      icon={favorite ? "star" : "star-outline"}
      color={favorite ? "gold" : "secondary"}
      onPress={() => {
        haptics.select();
        setPressed({ on: ride, favorite: !favorite });
        edit.mutate({ favorite: !favorite }, { onError });
      }}
    />
  );
}
