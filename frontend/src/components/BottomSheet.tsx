import { useIsFocused } from "@react-navigation/native";
import {
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import {
  Animated,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN_WIDTH, radius, space, useTheme } from "../constants/theme";
import { useModal } from "../hooks/useModal";
import { NATIVE_DRIVER, useEntrance } from "../hooks/useMotion";
import { RoundButton } from "./Button";
import { Text } from "./Text";

const CLOSING_DRAG = 80;
const CLOSING_FLICK = 800;

type SheetProps = PropsWithChildren<{ title: string; onClose: () => void }>;

export function BottomSheet({
  visible,
  ...sheet
}: SheetProps & { visible: boolean }): ReactNode {
  // A browser's Back button can leave the screen under an open sheet.
  const isFocused = useIsFocused();
  if (!visible || !isFocused) return null;
  return (
    <Portal>
      <Sheet {...sheet} />
    </Portal>
  );
}

// Not Paper's Modal: on iOS its surface can neither fill the screen nor shrink for the keyboard.
function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { opacity, translateY } = useEntrance(240);
  const [dragged] = useState(() => new Animated.Value(0));
  const modal = useModal(onClose);
  const drag = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY(8)
        .onUpdate(({ translationY }) =>
          dragged.setValue(Math.max(0, translationY)),
        )
        .onEnd(({ translationY, velocityY }) => {
          if (translationY > CLOSING_DRAG || velocityY > CLOSING_FLICK)
            onClose();
          Animated.spring(dragged, {
            toValue: 0,
            damping: 22,
            stiffness: 220,
            useNativeDriver: NATIVE_DRIVER,
          }).start();
        }),
    [dragged, onClose],
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.stage]}
    >
      <Animated.View
        aria-hidden
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.backdrop, opacity },
        ]}
      >
        <Pressable
          testID="backdrop"
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View
        ref={modal}
        role="dialog"
        aria-modal
        aria-label={title}
        style={[
          styles.sheet,
          {
            backgroundColor: colors.card,
            marginTop: insets.top + space.section,
            transform: [{ translateY }, { translateY: dragged }],
          },
        ]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <View
              style={[styles.handle, { backgroundColor: colors.outline }]}
            />
            <View style={styles.header}>
              <Text
                variant="heading"
                role="heading"
                numberOfLines={2}
                style={styles.title}
              >
                {title}
              </Text>
              <RoundButton
                variant="bare"
                icon="close"
                color="secondary"
                label={t("common.close")}
                onPress={onClose}
              />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + space.gutter },
          ]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  stage: { justifyContent: "flex-end", overflow: "hidden" },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    alignSelf: "center",
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
  },
  handle: {
    width: 40,
    height: 4,
    borderRadius: 2,
    alignSelf: "center",
    marginTop: 8,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.gutter,
    paddingRight: 8,
  },
  title: { flex: 1 },
  content: { gap: space.card, paddingHorizontal: space.gutter, paddingTop: 8 },
});
