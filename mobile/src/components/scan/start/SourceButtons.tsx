import { openSettings } from "expo-linking";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useLargeText } from "@/hooks/useLargeText";
import { usePhotoPicker } from "@/hooks/usePhotoPicker";
import { PICKER_PROBLEMS } from "@/lib/scan/start";
import { space } from "@/theme";
import { Button } from "../../ui/Button";
import { Notice } from "../../ui/Notice";

/** Camera and Library. With `leading`, whichever of them works is the screen's main action. */
export function SourceButtons({ leading }: { leading: boolean }): ReactElement {
  const { state, pick } = usePhotoPicker();
  const large = useLargeText();
  if (state === "opening")
    return <Button busy label="Finding the island…" look="secondary" onPress={() => undefined} />;

  const problem = PICKER_PROBLEMS[state];
  const main = leading && (state === "denied" || state === "noCamera" ? "library" : "camera");
  const settings = <Button compact label="Settings" look="plain" onPress={() => void openSettings()} />;
  return (
    <>
      {problem && <Notice mood="caution" {...problem} action={state === "denied" && settings} />}
      <View style={styles.row}>
        <Button
          label="Library"
          icon={large ? undefined : "images-outline"}
          look={main === "library" ? "primary" : "secondary"}
          onPress={() => void pick("library")}
          style={styles.source}
        />
        <Button
          label="Camera"
          icon={large ? undefined : "camera-outline"}
          look={main === "camera" ? "primary" : "secondary"}
          onPress={() => void pick("camera")}
          style={styles.source}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", gap: space.sm }, source: { flex: 1 } });
