import { toByteArray } from "base64-js";
import { File, Paths } from "expo-file-system";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";
import { deviceEnvironment } from "./environment";
import type { FileToShare } from "./fileTypes";

/** A JPEG of the view, at the screen's own resolution. */
export async function captureView(view: View): Promise<Uint8Array> {
  const base64 = await captureRef(view, {
    format: "jpg",
    quality: 0.95,
    result: "base64",
  });
  return toByteArray(base64);
}

async function withTemporaryFile<T>(
  name: string,
  content: FileToShare["content"],
  work: (uri: string) => Promise<T>,
): Promise<T> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  try {
    file.write(content);
    return await work(file.uri);
  } finally {
    file.delete();
  }
}

const uniqueName = (): string => `poster-${deviceEnvironment.newId()}.jpg`;

/** False if the rider does not allow it. Asks only to add photos, never to read them. */
export async function saveImage({ content }: FileToShare): Promise<boolean> {
  if (!(await requestPermissionsAsync(true)).granted) return false;
  await withTemporaryFile(uniqueName(), content, (uri) => Asset.create(uri));
  return true;
}

/** React Native's forms take a file by its address, and no bytes. */
export function withImageForm<T>(
  jpeg: Uint8Array,
  send: (form: FormData) => Promise<T>,
): Promise<T> {
  const name = uniqueName();
  return withTemporaryFile(name, jpeg, (uri) => {
    const form = new FormData();
    form.append("file", { uri, name, type: "image/jpeg" } as unknown as Blob);
    return send(form);
  });
}
