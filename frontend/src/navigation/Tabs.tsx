import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "../components";
import { Pills } from "./Pills";
import { screenNamed } from "./registered";
import type { TabParams } from "./routes";

const Tab = createBottomTabNavigator<TabParams>();

const TABS: [keyof TabParams, IconName][] = [
  ["Home", "home-variant"],
  ["Trips", "view-agenda"],
  ["Routes", "map"],
  ["Garage", "wrench"],
  ["Profile", "account"],
];

function tabBar(props: BottomTabBarProps): ReactNode {
  return (
    <View>
      <Pills />
      <BottomTabBar {...props} />
    </View>
  );
}

export function Tabs(): ReactNode {
  const { t } = useTranslation();
  return (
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
  );
}

const styles = StyleSheet.create({ icon: { flex: 1 } });
