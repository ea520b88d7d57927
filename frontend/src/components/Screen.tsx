import { useNavigation } from "@react-navigation/native";
import { useContext, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN_WIDTH, space, useTheme } from "../constants/theme";
import { PillRoom } from "../context/PillRoom";
import { useKeyboardOpen } from "../hooks/useKeyboardOpen";
import { RoundButton } from "./Button";
import { TitleBlock, type TitleBlockProps } from "./Headings";
import { useRefreshControl } from "./sync/useRefreshControl";

const BACK_ICONS = {
  back: "chevron-left",
  close: "close",
  down: "chevron-down",
} as const;
const ROOM_FOR_BUTTONS = 68;
/** Always kept free, so that a page does not jump when the first pill comes. */
const ROOM_FOR_ONE_PILL = 68;
/** Lets a keyboard scroll a web page that has no controls. */
const SCROLL_TAB_INDEX = Platform.OS === "web" ? 0 : undefined;

export interface ScreenProps extends Partial<TitleBlockProps> {
  /** The floating button at the top left. Tabs have none. */
  back?: keyof typeof BACK_ICONS | false;
  backLabel?: string;
  onBack?: () => void;
  /** Between the floating buttons. */
  topCenter?: ReactNode;
  topRight?: ReactNode;
  /** Adds the "more" button at the top right. */
  onMore?: () => void;
  /** `scroll` and `fixed` pad their content; `bare` leaves that to a list or map. */
  layout?: "scroll" | "fixed" | "bare";
  /** Pinned at the foot, above the keyboard. */
  footer?: ReactNode;
  hideFooterWhileTyping?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The page's column and margins, as the `contentContainerStyle` of a list in a `bare` screen. */
export function useContentStyle({
  hasButtons,
  hasFooter,
}: { hasButtons?: boolean; hasFooter?: boolean } = {}): ViewStyle {
  const insets = useSafeAreaInsets();
  const pillRoom = useContext(PillRoom);
  const isTab = pillRoom !== null;
  const bottom = isTab
    ? Math.max(pillRoom, ROOM_FOR_ONE_PILL) + 12
    : insets.bottom + space.section;
  return {
    ...styles.column,
    flexGrow: 1,
    paddingTop: (hasButtons ?? !isTab) ? ROOM_FOR_BUTTONS : space.card,
    paddingBottom: hasFooter ? space.card : bottom,
  };
}

export function Screen(props: PropsWithChildren<ScreenProps>): ReactNode {
  const isTab = useContext(PillRoom) !== null;
  const {
    back = isTab ? false : "back",
    layout = "scroll",
    title,
    footer,
    onMore,
    topCenter,
    topRight,
  } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const typing = useKeyboardOpen();
  const refreshControl = useRefreshControl();
  const hasButtons = Boolean(back || onMore || topCenter || topRight);
  const padding = useContentStyle({ hasButtons, hasFooter: Boolean(footer) });
  const contentStyle = [padding, styles.sections, props.contentStyle];
  const content = (
    <>
      {title ? (
        <TitleBlock title={title} overline={props.overline} hint={props.hint} />
      ) : null}
      {props.children}
    </>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      <View style={[styles.fill, { marginTop: insets.top }]}>
        {hasButtons && (
          <View style={styles.topLayer}>
            <View style={[styles.column, styles.buttons]}>
              {back && (
                <RoundButton
                  icon={BACK_ICONS[back]}
                  label={
                    props.backLabel ??
                    t(back === "back" ? "common.back" : "common.close")
                  }
                  onPress={props.onBack ?? navigation.goBack}
                />
              )}
              <View style={styles.topCenter}>{topCenter}</View>
              {topRight}
              {onMore && (
                <RoundButton
                  icon="dots-horizontal"
                  label={t("common.more")}
                  onPress={onMore}
                />
              )}
            </View>
          </View>
        )}
        {layout === "scroll" ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={SCROLL_TAB_INDEX}
            refreshControl={isTab ? refreshControl : undefined}
            contentContainerStyle={contentStyle}
          >
            {content}
          </ScrollView>
        ) : (
          <View
            style={[
              styles.fill,
              layout === "fixed" ? contentStyle : props.contentStyle,
            ]}
          >
            {content}
          </View>
        )}
      </View>
      {footer && !(typing && props.hideFooterWhileTyping) ? (
        <View
          style={[
            styles.column,
            styles.footer,
            { paddingBottom: 12 + (typing || isTab ? 0 : insets.bottom) },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    alignSelf: "center",
    paddingHorizontal: space.gutter,
  },
  sections: { gap: space.section },
  topLayer: {
    position: "absolute",
    top: 8,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: "box-none",
  },
  buttons: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 16,
    pointerEvents: "box-none",
  },
  topCenter: { flex: 1, pointerEvents: "box-none" },
  footer: { gap: 8, paddingTop: 8 },
});
