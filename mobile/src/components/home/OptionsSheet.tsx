import type { BoardOptions } from "@island/shared";
import { useState, type ReactElement } from "react";
import { StyleSheet, Switch, View } from "react-native";
import { regenerate, useBoardStore } from "@/store/useBoardStore";
import { color, size, space } from "@/theme";
import { Button } from "../ui/Button";
import { Segmented } from "../ui/Segmented";
import { Sheet } from "../ui/Sheet";
import { Txt } from "../ui/Txt";

const DESERT_CHOICES = [
  { value: "any", label: "Any" },
  { value: "center", label: "Centre only" },
  { value: "notCenter", label: "Never centre" },
  { value: "edge", label: "Edge only" },
] as const;

const HARBOR_CHOICES = [
  { value: false, label: "Classic order" },
  { value: true, label: "Shuffled" },
];

const TOUCHING_LABEL = "Allow adjacent 6 and 8";

export function OptionsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [options, setOptions] = useState(useBoardStore.getState().options);
  const change = (changed: Partial<BoardOptions>): void => setOptions({ ...options, ...changed });
  const save = (): void => {
    onClose();
    regenerate(options);
  };

  return (
    <Sheet
      title="Options"
      onClose={onClose}
      footer={<Button label="Save and generate" icon="shuffle" onPress={save} />}
    >
      <Txt kind="overline">Desert</Txt>
      <Segmented
        label="Desert"
        choices={DESERT_CHOICES}
        value={options.desert}
        onChange={(desert) => change({ desert })}
      />
      <Txt kind="overline">Harbors</Txt>
      <Segmented
        label="Harbors"
        choices={HARBOR_CHOICES}
        value={options.shuffleHarbors}
        onChange={(shuffleHarbors) => change({ shuffleHarbors })}
      />
      <View style={styles.row}>
        <View style={styles.words}>
          <Txt kind="strong">{TOUCHING_LABEL}</Txt>
          <Txt kind="caption">When off, no two red numbers touch.</Txt>
        </View>
        <Switch
          aria-label={TOUCHING_LABEL}
          hitSlop={space.md}
          value={options.allowAdjacent68}
          onValueChange={(allowAdjacent68) => change({ allowAdjacent68 })}
          trackColor={{ true: color.accent, false: color.muted }}
          thumbColor={color.card}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: size.touch,
    marginTop: space.xs,
  },
  words: { flex: 1 },
});
