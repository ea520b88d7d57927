import { useNavigation } from "@react-navigation/native";
import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Dot, Icon, Pill, RoundButton, Text } from "../../../components";
import { guidanceOf } from "../../../guidance/routeFollower";
import { instructionText } from "../../../guidance/wording";
import { useFormat } from "../../../i18n";
import { rideControls } from "../../../recorder";
import { useAppSelector } from "../../../state/store";
import { GuidanceIcon } from "./GuidanceIcon";
import { reportFailure } from "./reportFailure";
import { isMoving, phaseOf } from "./ridePhase";

export function LivePill(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { ride, recovered, warnings } = useAppSelector(
    (state) => state.recording,
  );
  if (!ride) return null;

  const phase = phaseOf(ride, { recovered, warnings });
  const underWay = phase !== "finished" && phase !== "recovered";
  const warning = warnings.find((found) => found !== "backgroundDenied");
  const guidance = underWay ? guidanceOf(ride) : undefined;
  const offCourse = guidance?.status === "offCourse";
  // A pause is the more pressing news.
  const shownGuidance = ride.status === "recording" ? guidance : undefined;
  const trouble =
    (warning && t(`recording.warnings.${warning}.title`)) ||
    (ride.waiting.some(({ resumes }) => resumes) &&
      t("recording.waiting.pause")) ||
    (offCourse && t("guidance.offCourse"));
  const title =
    trouble ||
    (shownGuidance
      ? instructionText(shownGuidance)
      : t(`recording.status.${phase}`));
  const toTurnM = trouble ? undefined : shownGuidance?.nextTurn?.inM;
  const paused = ride.status === "paused";
  return (
    <Pill
      label={t("recording.pillLabel", { status: title })}
      onPress={() => navigation.navigate("Recording", undefined, { pop: true })}
      right={
        underWay && (
          <RoundButton
            variant="filled"
            icon={paused ? "play" : "pause"}
            label={t(paused ? "recording.resume" : "recording.pause")}
            onPress={() =>
              reportFailure(
                paused ? rideControls.resume() : rideControls.pause(),
              )
            }
          />
        )
      }
    >
      {trouble ? (
        <Icon name="alert" size={20} color="danger" />
      ) : shownGuidance ? (
        <GuidanceIcon guidance={shownGuidance} size={26} />
      ) : (
        <Dot size={8} color={isMoving(phase) ? "live" : "faint"} />
      )}
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="label" tabular>
          {format.distance(ride.live.distanceM, 2).text}
        </Text>
      </View>
      <Text variant="button" tabular>
        {toTurnM === undefined
          ? format.duration(ride.live.movingSec).text
          : format.shortDistance(toTurnM).text}
      </Text>
    </Pill>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
