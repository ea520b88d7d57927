import type { ComponentType } from "react";
import type { RouteProps, ScreenName } from "./routes";
import * as screens from "./screens";

const SCREENS: { [Name in ScreenName]?: ComponentType<RouteProps<Name>> } =
  screens;

const Blank = (): null => null;

export function screenNamed(name: ScreenName): ComponentType<object> {
  return (SCREENS[name] ?? Blank) as ComponentType<object>;
}
