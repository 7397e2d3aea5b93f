jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("@shopify/react-native-skia", () => {
  const skia = jest.requireActual("@shopify/react-native-skia/lib/module/mock").Mock(global.CanvasKit);
  const { readFileSync } = jest.requireActual("node:fs");
  const file = readFileSync(
    `${__dirname}/../../../node_modules/@expo-google-fonts/sora/700Bold/Sora_700Bold.ttf`,
  );
  const typeface = skia.Skia.Typeface.MakeFreeTypeFaceFromData(
    skia.Skia.Data.fromBytes(new Uint8Array(file)),
  );
  const font = skia.Skia.Font(typeface, 100);
  return { ...skia, useFont: () => font };
});
