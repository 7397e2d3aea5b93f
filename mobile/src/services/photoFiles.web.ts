import { createStore, del, get, set } from "idb-keyval";

const photos = createStore("island-setup-scan", "photos");

export async function asFormFile(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function discardTemporary(uri: string): void {
  URL.revokeObjectURL(uri);
}

export async function keepPhoto(name: string, uri: string): Promise<void> {
  await set(name, await asFormFile(uri), photos);
  discardTemporary(uri);
}

export async function photoUri(name: string): Promise<string | null> {
  const blob = await get<Blob>(name, photos);
  return blob ? URL.createObjectURL(blob) : null;
}

export function removePhoto(name: string): Promise<void> {
  return del(name, photos);
}

export async function byteSize(uri: string): Promise<number> {
  return (await asFormFile(uri)).size;
}
