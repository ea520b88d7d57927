import { useMemo, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Animated,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Modal, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN_WIDTH, radius, space, useTheme } from "../constants/theme";
import { NATIVE_DRIVER, useSlideIn } from "../hooks/useMotion";
import { RoundButton } from "./Button";
import { Text } from "./Text";

const CLOSING_DRAG = 80;
const CLOSING_FLICK = 800;

type BottomSheetProps = PropsWithChildren<{
  visible: boolean;
  title: string;
  onClose: () => void;
}>;

export function BottomSheet({
  visible,
  ...sheet
}: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Portal>
      <Modal
        visible={visible}
        onDismiss={sheet.onClose}
        overlayAccessibilityLabel={t("common.close")}
        style={styles.wrapper}
        contentContainerStyle={styles.container}
      >
        <Sheet {...sheet} />
      </Modal>
    </Portal>
  );
}

function Sheet({
  title,
  onClose,
  children,
}: Omit<BottomSheetProps, "visible">): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const offset = useSlideIn(240);
  const drag = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY(8)
        .onUpdate(({ translationY }) =>
          offset.setValue(Math.max(0, translationY)),
        )
        .onEnd(({ translationY, velocityY }) => {
          if (translationY > CLOSING_DRAG || velocityY > CLOSING_FLICK)
            onClose();
          Animated.spring(offset, {
            toValue: 0,
            damping: 22,
            stiffness: 220,
            useNativeDriver: NATIVE_DRIVER,
          }).start();
        }),
    [offset, onClose],
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.stage}>
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[
          styles.sheet,
          {
            backgroundColor: colors.card,
            marginTop: insets.top + space.section,
            transform: [{ translateY: offset }],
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
  wrapper: { marginTop: 0, marginBottom: 0 },
  container: { flex: 1, pointerEvents: "box-none", shadowOpacity: 0 },
  stage: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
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
