import {
  getPendingResultAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

export type PhotoSource = "camera" | "library";
export type PickedPhoto = Pick<ImagePickerAsset, "uri" | "width" | "height">;

const OPTIONS: ImagePickerOptions = { mediaTypes: ["images"], quality: 1 };

/** The system's library picker hands over only the chosen photo, so it needs no permission. */
export async function pickPhoto(source: PhotoSource): Promise<PickedPhoto | "cancelled" | "denied"> {
  if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) return "denied";
  const result = await (source === "camera" ? launchCameraAsync(OPTIONS) : launchImageLibraryAsync(OPTIONS));
  return result.canceled ? "cancelled" : result.assets[0];
}

/** The photo that was taken while Android had killed the app behind its camera. It is given out once. */
export async function pendingPhoto(): Promise<PickedPhoto | null> {
  const result = await getPendingResultAsync();
  return result && "assets" in result && result.assets ? result.assets[0] : null;
}
