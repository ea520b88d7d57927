import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

/** Covers a poster at any phone's resolution. */
const SHORT_SIDE_PX = 1920;

/** The address of a shrunk copy without metadata, or `null` if the rider cancels. */
export async function pickPhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ["images"] });
  if (!assets?.[0]) return null;
  const { uri, width, height } = assets[0];
  const editing = ImageManipulator.manipulate(uri);
  if (Math.min(width, height) > SHORT_SIDE_PX)
    editing.resize(
      width < height ? { width: SHORT_SIDE_PX } : { height: SHORT_SIDE_PX },
    );
  const image = await editing.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 }))
    .uri;
}
