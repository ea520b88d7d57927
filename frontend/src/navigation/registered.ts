import type { ComponentType } from "react";
import type { RouteProps, ScreenName } from "./routes";
import * as screens from "./screens";

/** Fails the type check when a route has no screen, or a screen expects other parameters. */
const SCREENS: { [Name in ScreenName]: ComponentType<RouteProps<Name>> } =
  screens;

export function screenNamed(name: ScreenName): ComponentType<object> {
  return SCREENS[name] as ComponentType<object>;
}
