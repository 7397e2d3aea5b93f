import type { ReactElement } from "react";
import { StyleSheet, Switch, View } from "react-native";
import { color, space } from "@/theme";
import { Touch } from "./Touch";
import { Txt } from "./Txt";

interface SwitchRowProps {
  label: string;
  /** One line that says what it does. */
  hint: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

// Props of react-native-web alone.
const OUT_OF_TAB_ORDER = { inert: true };
const WHITE_WHEN_ON = { activeThumbColor: color.card };

/** A setting that is on or off. The whole row is the control, and the platform's switch shows its state. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <Touch
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <View style={styles.row}>
        <Txt kind="strong" style={styles.label}>
          {label}
        </Txt>
        <View aria-hidden {...OUT_OF_TAB_ORDER} style={styles.state}>
          <Switch
            value={value}
            trackColor={{ true: color.accent, false: color.faint }}
            thumbColor={color.card}
            {...WHITE_WHEN_ON}
          />
        </View>
      </View>
      <Txt kind="caption">{hint}</Txt>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  label: { flex: 1 },
  state: { pointerEvents: "none" },
});
