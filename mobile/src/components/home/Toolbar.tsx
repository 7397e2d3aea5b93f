import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { announce } from "@/services/announce";
import { regenerate } from "@/store/useBoardStore";
import { color, corner, shadow, space } from "@/theme";
import { Icon, type IconName } from "../ui/Icon";
import { Touch } from "../ui/Touch";
import { Txt } from "../ui/Txt";

const BAR_HEIGHT = 62;
const RAISE = 18;

function generate(): void {
  regenerate();
  announce("New board");
}

function ToolName({ label, tone }: { label: string; tone: string }): ReactElement {
  return (
    <Txt kind="label" tone={tone} maxFontSizeMultiplier={1.1} numberOfLines={1} style={styles.name}>
      {label}
    </Txt>
  );
}

function Tool({
  label,
  icon,
  onPress,
}: {
  label: string;
  icon: IconName;
  onPress: () => void;
}): ReactElement {
  return (
    <Touch label={label} onPress={onPress} style={styles.tool}>
      <Icon name={icon} size={23} />
      <ToolName label={label} tone={color.muted} />
    </Touch>
  );
}

interface ToolbarProps {
  /** Generate turns pale, since another action is the main one. */
  quiet: boolean;
  onOptions: () => void;
  onMenu: () => void;
}

export function Toolbar({ quiet, onOptions, onMenu }: ToolbarProps): ReactElement {
  return (
    <View role="toolbar" style={styles.tools}>
      {/* The bar is drawn behind a taller row, since Android ignores touches outside a parent's bounds. */}
      <View style={styles.bar} />
      <Tool label="Options" icon="options-outline" onPress={onOptions} />
      <Tool label="Scan" icon="camera-outline" onPress={() => router.navigate("/scan")} />
      <Tool label="Analyze" icon="bulb-outline" onPress={() => router.navigate("/analysis")} />
      <Touch repeatable label="Generate" onPress={generate} style={[styles.tool, styles.centre]}>
        <View style={[styles.disc, quiet && styles.pale]}>
          <Icon name="shuffle" size={27} tone={quiet ? color.accent : color.onAccent} />
        </View>
        <ToolName label="Generate" tone={color.accent} />
      </Touch>
      <Tool label="Dice" icon="dice-outline" onPress={() => router.navigate("/dice")} />
      <Tool label="Share" icon="share-outline" onPress={() => router.navigate("/share")} />
      <Tool label="Menu" icon="menu-outline" onPress={onMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: "row", alignItems: "flex-end", paddingHorizontal: space.xs },
  bar: {
    position: "absolute",
    inset: 0,
    top: RAISE,
    borderRadius: corner.xl,
    backgroundColor: color.card,
    ...shadow.raised,
  },
  tool: {
    flexGrow: 1,
    height: BAR_HEIGHT,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 2,
    paddingBottom: 10,
  },
  centre: { height: BAR_HEIGHT + RAISE },
  disc: {
    width: 54,
    height: 54,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.round,
    backgroundColor: color.accent,
    ...shadow.raised,
  },
  pale: { backgroundColor: color.accentTint, ...shadow.resting },
  name: { fontSize: 10.5, lineHeight: 14 },
});
