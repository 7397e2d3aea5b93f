import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { color, corner, size, space } from "@/theme";
import { Icon } from "../ui/Icon";
import { Sheet } from "../ui/Sheet";
import { Touch } from "../ui/Touch";
import { Txt } from "../ui/Txt";

const DESTINATIONS = [
  { href: "/recent", icon: "time-outline", label: "Recent boards" },
  { href: "/correct", icon: "create-outline", label: "Correct this board" },
  { href: "/open", icon: "keypad-outline", label: "Open code" },
  { href: "/account", icon: "person-outline", label: "Account" },
  { href: "/about", icon: "information-circle-outline", label: "About" },
] as const;

export function MenuSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet title="Menu" onClose={onClose}>
      {DESTINATIONS.map(({ href, icon, label }) => (
        <Touch
          key={href}
          label={label}
          style={styles.row}
          onPress={() => {
            onClose();
            router.navigate(href);
          }}
        >
          <View style={styles.badge}>
            <Icon name={icon} size={22} tone={color.accent} />
          </View>
          <Txt kind="strong" style={styles.words}>
            {label}
          </Txt>
          <Icon name="chevron-forward" tone={color.muted} />
        </Touch>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md, paddingVertical: space.xs },
  badge: {
    width: size.touch,
    height: size.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.md,
    backgroundColor: color.accentTint,
  },
  words: { flex: 1 },
});
