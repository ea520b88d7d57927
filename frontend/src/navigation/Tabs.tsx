import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, ToastHost, type IconName } from "../components";
import { COLUMN_WIDTH } from "../constants/theme";
import { PillRoom } from "../context/PillRoom";
import { Pills } from "./Pills";
import { screenNamed } from "./registered";
import type { TabParams } from "./routes";

const Tab = createBottomTabNavigator<TabParams>();

const TABS: [keyof TabParams, IconName][] = [
  ["Home", "home-variant"],
  ["Trips", "clock-time-four"],
  ["Routes", "map"],
  ["Garage", "wrench"],
  ["Profile", "account"],
];

export function Tabs(): ReactNode {
  const { t } = useTranslation();
  const margin = Math.max(0, useWindowDimensions().width - COLUMN_WIDTH) / 2;
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(0);
  const [pillRoom, setPillRoom] = useState(0);
  const tabBar = (props: BottomTabBarProps): ReactNode => (
    <>
      <Pills bottom={barHeight} onHeight={setPillRoom} />
      <View
        onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
      >
        <BottomTabBar {...props} />
      </View>
    </>
  );
  return (
    <PillRoom value={pillRoom}>
      <Tab.Navigator
        tabBar={tabBar}
        screenOptions={{
          headerShown: false,
          tabBarShowLabel: false,
          tabBarLabelPosition: "below-icon",
          tabBarStyle: { paddingHorizontal: margin },
          tabBarIconStyle: styles.icon,
        }}
      >
        {TABS.map(([name, icon]) => (
          <Tab.Screen
            key={name}
            name={name}
            component={screenNamed(name)}
            options={{
              tabBarAccessibilityLabel: t(`tabs.${name}`),
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={icon}
                  size={27}
                  color={focused ? "accent" : "faint"}
                />
              ),
            }}
          />
        ))}
      </Tab.Navigator>
      {isFocused && <ToastHost bottom={barHeight - insets.bottom + pillRoom} />}
    </PillRoom>
  );
}

const styles = StyleSheet.create({ icon: { flex: 1 } });
