import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Notice, Segments, Touchable } from "../../../components";
import {
  POSTER_COLORS,
  TOUCH_SIZE,
  radius,
  useTheme,
} from "../../../constants/theme";
import { pickPhoto } from "../../../device/photos";
import type { Backdrop, PosterColor } from "./Poster";

const KINDS = ["map", "color", "photo"] as const;

interface BackdropPickerProps {
  value: Backdrop;
  onChange: (backdrop: Backdrop) => void;
  /** A map needs a track to show. */
  hasTrack: boolean;
}

export function BackdropPicker({
  value,
  onChange,
  hasTrack,
}: BackdropPickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [color, setColor] = useState<PosterColor>("black");
  const [photoUri, setPhotoUri] = useState<string>();
  const pick = useMutation({
    mutationFn: pickPhoto,
    onSuccess(uri) {
      if (!uri) return;
      setPhotoUri(uri);
      onChange({ kind: "photo", uri });
    },
  });
  function chooseKind(kind: Backdrop["kind"]): void {
    if (kind === "map") onChange({ kind });
    else if (kind === "color") onChange({ kind, color });
    else if (photoUri) onChange({ kind, uri: photoUri });
    else pick.mutate();
  }
  return (
    <View style={styles.picker}>
      <Segments
        label={t("share.editor.background")}
        value={value.kind}
        onChange={chooseKind}
        options={KINDS.map((kind) => ({
          value: kind,
          label: t(`share.editor.backgrounds.${kind}`),
          disabled: kind === "map" && !hasTrack,
        }))}
      />
      {value.kind === "color" && (
        <View
          role="radiogroup"
          aria-label={t("share.editor.backgrounds.color")}
          style={styles.swatches}
        >
          {(Object.keys(POSTER_COLORS) as PosterColor[]).map((name) => (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`share.editor.colors.${name}`)}
              aria-checked={name === value.color}
              style={[
                styles.swatch,
                {
                  borderColor:
                    name === value.color ? colors.accent : colors.clear,
                },
              ]}
              onPress={() => {
                setColor(name);
                onChange({ kind: "color", color: name });
              }}
            >
              <View
                style={[
                  styles.paint,
                  {
                    backgroundColor: POSTER_COLORS[name].paper,
                    borderColor: colors.outline,
                  },
                ]}
              />
            </Touchable>
          ))}
        </View>
      )}
      {value.kind === "photo" && (
        <Button
          variant="plain"
          size="small"
          icon="image-outline"
          label={t("share.editor.choosePhoto")}
          style={styles.another}
          onPress={() => pick.mutate()}
        />
      )}
      {pick.isError && (
        <Notice tone="error" message={t("share.editor.photoFailed")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 10 },
  swatches: { flexDirection: "row", justifyContent: "center", gap: 8 },
  swatch: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    padding: 3,
    borderWidth: 2,
    borderRadius: radius.round,
  },
  paint: { flex: 1, borderWidth: 1, borderRadius: radius.round },
  another: { alignSelf: "center" },
});
