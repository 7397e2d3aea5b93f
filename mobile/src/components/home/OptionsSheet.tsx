import type { BoardOptions } from "@island/shared";
import { useState, type ReactElement } from "react";
import { regenerate, useBoardStore } from "@/store/useBoardStore";
import { Button } from "../ui/Button";
import { Segmented } from "../ui/Segmented";
import { Sheet } from "../ui/Sheet";
import { SwitchRow } from "../ui/SwitchRow";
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
      <SwitchRow
        label="Allow adjacent 6 and 8"
        hint="When off, no two red numbers touch."
        value={options.allowAdjacent68}
        onChange={(allowAdjacent68) => change({ allowAdjacent68 })}
      />
      <SwitchRow
        label="Balanced"
        hint="Spreads numbers, terrain and pips evenly."
        value={options.balanced ?? false}
        onChange={(balanced) => change({ balanced })}
      />
    </Sheet>
  );
}
