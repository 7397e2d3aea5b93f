import { openSettings } from "expo-linking";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePhotoPicker } from "@/hooks/usePhotoPicker";
import { PICKER_PROBLEMS } from "@/lib/scan/start";
import { space } from "@/theme";
import { Button } from "../../ui/Button";
import { Notice } from "../../ui/Notice";
import { Status } from "../../ui/Status";

const OPENING = "Finding the island…";

/** Camera and Library. With `leading`, whichever of them works is the screen's main action. */
export function SourceButtons({ leading }: { leading: boolean }): ReactElement {
  const { state, pick } = usePhotoPicker();
  if (state === "opening") {
    return (
      <Status says={OPENING}>
        <Button busy label={OPENING} look="secondary" onPress={() => undefined} />
      </Status>
    );
  }

  const problem = PICKER_PROBLEMS[state];
  const main = leading && (state === "denied" || state === "noCamera" ? "library" : "camera");
  const settings = <Button compact label="Settings" look="plain" onPress={() => void openSettings()} />;
  return (
    <>
      {problem && <Notice mood="caution" {...problem} action={state === "denied" && settings} />}
      <View style={styles.row}>
        <Button
          label="Library"
          icon="images-outline"
          look={main === "library" ? "primary" : "secondary"}
          onPress={() => void pick("library")}
          style={styles.source}
        />
        <Button
          label="Camera"
          icon="camera-outline"
          look={main === "camera" ? "primary" : "secondary"}
          onPress={() => void pick("camera")}
          style={styles.source}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", gap: space.sm }, source: { flex: 1 } });
