import type { Size } from "@island/shared";
import { Canvas } from "@shopify/react-native-skia";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { canDraw } from "@/services/graphics";
import { space } from "@/theme";
import { Notice } from "./Notice";

/** Skia nodes on a canvas that lies over its parent, or the reason why this browser cannot show them. */
export function Drawing({ size, children }: { size: Size; children: ReactNode }): ReactElement {
  const cover = { position: "absolute", width: size.width, height: size.height } as const;
  if (canDraw) return <Canvas style={cover}>{children}</Canvas>;
  return (
    <View style={[cover, styles.reason]}>
      <Notice
        mood="caution"
        title="This picture needs WebGL"
        message="Turn on graphics acceleration in this browser's settings, or use another browser."
      />
    </View>
  );
}

const styles = StyleSheet.create({ reason: { justifyContent: "center", padding: space.lg } });
