import type { ReactElement } from "react";
import { useScreenAwake } from "@/hooks/useScreenAwake";
import { resetDice, useDiceStore } from "@/store/useDiceStore";
import { Button } from "../ui/Button";
import { Page } from "../ui/Page";
import { Segmented } from "../ui/Segmented";
import { AppRoll } from "./AppRoll";
import { DiceChart } from "./DiceChart";
import { Keypad } from "./Keypad";

const MODES = [
  { value: "app", label: "App roll" },
  { value: "manual", label: "Manual" },
] as const;

export function DiceScreen(): ReactElement {
  const { mode, rolls } = useDiceStore();
  useScreenAwake();
  return (
    <Page
      title="Dice"
      aside={<Button label="Reset" look="plain" compact disabled={rolls.length === 0} onPress={resetDice} />}
      footer={mode === "app" ? <AppRoll rolls={rolls} /> : <Keypad rolls={rolls} />}
    >
      <Segmented
        label="Dice mode"
        choices={MODES}
        value={mode}
        onChange={(next) => useDiceStore.setState({ mode: next })}
      />
      <DiceChart rolls={rolls} />
    </Page>
  );
}
