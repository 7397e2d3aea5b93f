import "@expo/metro-runtime";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import { App } from "expo-router/build/qualified-entry";
import { renderRootComponent } from "expo-router/build/renderRootComponent";

// Skia's modules read CanvasKit as they load, so no route may load before it.
void LoadSkiaWeb({ locateFile: (file) => `/${file}` }).then(() => renderRootComponent(App));
