import {
  BIKE_TYPES,
  bikeFormSchema,
  type BikeForm,
} from "@ride-tracker/core/contract";
import { addBike } from "@ride-tracker/core/garage";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  ChoiceField,
  Loaded,
  NumberField,
  Screen,
  TextField,
  useSchemaForm,
} from "../../../components";
import { useBikes } from "../../../hooks/useBikes";
import type { RouteProps } from "../../routes";
import { FormPage } from "./FormPage";

const NEW_BIKE: BikeForm = { name: "", type: "road", startKm: 0 };

export function BikeFormScreen({ route }: RouteProps<"BikeForm">): ReactNode {
  const bikes = useBikes();
  if (!bikes.data)
    return (
      <Screen back="close">
        <Loaded query={bikes}>{() => null}</Loaded>
      </Screen>
    );
  return (
    <BikeFields
      bike={bikes.data.find(({ id }) => id === route.params?.bikeId)}
    />
  );
}

function BikeFields({ bike }: { bike?: BikeForm & { id: string } }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(
    bikeFormSchema,
    bikeFormSchema.safeParse(bike).data ?? NEW_BIKE,
  );
  return (
    <FormPage
      title={t(bike ? "garage.editBike" : "garage.addBike")}
      form={form}
      save={(store, values, changed) =>
        bike
          ? store.write((writer) => writer.update("bike", bike.id, changed))
          : addBike(store, values)
      }
    >
      <TextField
        form={form}
        name="name"
        label={t("garage.name")}
        autoFocus={!bike}
      />
      <ChoiceField
        form={form}
        name="type"
        label={t("garage.type")}
        options={BIKE_TYPES.map((value) => ({
          value,
          label: t(`garage.types.${value}`),
        }))}
      />
      <NumberField
        form={form}
        name="startKm"
        unit="km"
        label={t("garage.startDistance")}
        hint={t("garage.startDistanceHint")}
        selectTextOnFocus
      />
    </FormPage>
  );
}
