/** Safari may ask before it starts a download, so the address must outlive the click. */
const ADDRESS_LIFE_MS = 60_000;

/** Downloads a PNG. */
export async function exportPicture(png: Uint8Array, fileName: string): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([png.slice()], { type: "image/png" }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), ADDRESS_LIFE_MS);
}
