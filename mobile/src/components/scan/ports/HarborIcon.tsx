import type { HarborType } from "@island/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { boardColor } from "@/theme";
import { ResourceIcon } from "../../board/ResourceIcon";
import { Icon } from "../../ui/Icon";

export function HarborIcon({ type, size }: { type: HarborType; size: number }): ReactElement {
  if (type !== "generic3") return <ResourceIcon resource={type} size={size} />;
  return (
    <View style={[styles.disc, { width: size, height: size, borderRadius: size / 2 }]}>
      <Icon name="boat" size={size * 0.62} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", backgroundColor: boardColor.sea },
});
