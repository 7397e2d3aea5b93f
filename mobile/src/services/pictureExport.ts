import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Hands a PNG to the system's share sheet. */
export async function exportPicture(png: Uint8Array, fileName: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(png);
  await shareAsync(file.uri, { mimeType: "image/png", UTI: "public.png", dialogTitle: "Share this board" });
}
