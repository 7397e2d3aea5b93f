import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { color, corner, size, space } from "@/theme";
import { Icon } from "../ui/Icon";
import { Sheet } from "../ui/Sheet";
import { Touch } from "../ui/Touch";
import { Txt } from "../ui/Txt";

const DESTINATIONS = [
  { href: "/open", icon: "keypad-outline", label: "Open code", hint: "See a board that a friend shared" },
  { href: "/account", icon: "person-outline", label: "Account", hint: "Scans left and saved codes" },
  { href: "/about", icon: "information-circle-outline", label: "About", hint: "The guide and the version" },
] as const;

export function MenuSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet title="Menu" onClose={onClose}>
      {DESTINATIONS.map(({ href, icon, label, hint }) => (
        <Touch
          key={href}
          label={label}
          accessibilityHint={hint}
          style={styles.row}
          onPress={() => {
            onClose();
            router.navigate(href);
          }}
        >
          <View style={styles.badge}>
            <Icon name={icon} size={22} tone={color.accent} />
          </View>
          <View style={styles.words}>
            <Txt kind="strong">{label}</Txt>
            <Txt kind="caption">{hint}</Txt>
          </View>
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
