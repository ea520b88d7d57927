import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "../components";
import { PillRoom } from "../context/PillRoom";
import { Pills } from "./Pills";
import { screenNamed } from "./registered";
import type { TabParams } from "./routes";

const Tab = createBottomTabNavigator<TabParams>();

const TABS: [keyof TabParams, IconName][] = [
  ["Home", "home-variant"],
  ["Trips", "clipboard-text-clock"],
  ["Routes", "map"],
  ["Garage", "wrench"],
  ["Profile", "account"],
];

export function Tabs(): ReactNode {
  const { t } = useTranslation();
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
    </PillRoom>
  );
}

const styles = StyleSheet.create({ icon: { flex: 1 } });
