import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, useTheme } from "../constants/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface TileAction {
  icon: IconName;
  label: string;
  /** A gray line, such as why the tile is disabled. */
  hint?: string;
  danger?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A sheet's actions: three in one row, any other number two by two. */
export function ActionTiles({
  actions,
}: {
  actions: readonly TileAction[];
}): ReactNode {
  const { colors } = useTheme();
  const inOneRow = actions.length === 3;
  const flexBasis = inOneRow ? "25%" : "40%";
  return (
    <View style={styles.tiles}>
      {actions.map(({ icon, label, hint, danger, disabled, onPress }) => (
        <Touchable
          key={label}
          disabled={disabled}
          onPress={onPress}
          style={[styles.tile, { flexBasis, borderColor: colors.fieldBorder }]}
        >
          <Icon name={icon} size={32} color={danger ? "danger" : "text"} />
          <Text
            variant={inOneRow ? "chip" : "rowTitle"}
            color={danger ? "danger" : "text"}
            center
          >
            {label}
          </Text>
          {hint ? (
            <Text
              variant="caption"
              color={disabled ? "text" : "secondary"}
              center
            >
              {hint}
            </Text>
          ) : null}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 4,
    paddingVertical: 22,
    borderRadius: radius.tile,
    borderWidth: 1,
  },
});
