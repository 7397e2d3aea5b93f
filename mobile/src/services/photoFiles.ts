import { Directory, File, Paths } from "expo-file-system";
import type { ScanUpload } from "./islandApi";

// The document directory, since caches are purged. Its path changes with an iOS update, so only names are kept.
function folder(): Directory {
  return new Directory(Paths.document, "scan");
}

function deleteIfThere(file: File): void {
  if (file.exists) file.delete();
}

/** Moves a temporary picture into lasting storage. */
export async function keepPhoto(name: string, uri: string): Promise<void> {
  folder().create({ idempotent: true });
  await new File(uri).move(new File(folder(), name));
}

export function discardTemporary(uri: string): void {
  deleteIfThere(new File(uri));
}

/** An address at which the stored photo can be read, or null when it is gone. */
export async function photoUri(name: string): Promise<string | null> {
  const file = new File(folder(), name);
  return file.exists ? file.uri : null;
}

export async function removePhoto(name: string): Promise<void> {
  deleteIfThere(new File(folder(), name));
}

export async function byteSize(uri: string): Promise<number> {
  return new File(uri).size;
}

export async function asFormFile(uri: string): Promise<ScanUpload["image"]> {
  return { uri, name: "board.jpg", type: "image/jpeg" };
}
