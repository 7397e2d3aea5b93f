import type { Size } from "@island/shared";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTextScale } from "@/hooks/useTextScale";
import { boardColor, color, corner, shadow, size, space } from "@/theme";
import { Status } from "../ui/Status";
import { Txt } from "../ui/Txt";

/** Holds the tabs, the turn and three choices. */
const SHEET_HEIGHT = 340;
const SMALLEST_MAP = 240;

interface AdvisorLayoutProps {
  /** The board, and whatever floats over it. */
  map: ReactNode;
  /** What the map must hold, in any unit. */
  island: Size;
  /** Why the latest tap did nothing. */
  refusal: string | null;
  children: ReactNode;
}

/** The island on a sea that fills the top of the screen, with a sheet over its lower edge. Only the sheet scrolls. */
export function AdvisorLayout({ map, island, refusal, children }: AdvisorLayoutProps): ReactElement {
  const window = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const fitted = (Math.min(window.width, size.column) * island.height) / island.width;
  const room = window.height - top - bottom - SHEET_HEIGHT * Math.max(1, useTextScale());
  const height = Math.round(Math.min(fitted + space.xxl, Math.max(room, SMALLEST_MAP, window.height * 0.38)));
  return (
    <View role="main" style={[styles.sea, { paddingTop: top }]}>
      <Txt role="heading" style={styles.spokenOnly}>
        Analysis
      </Txt>
      <View style={{ height }}>{map}</View>
      <View style={[styles.sheet, { paddingBottom: bottom }]}>
        {children}
        {refusal && (
          <Status role="alert" says={refusal} style={styles.refusal}>
            <Txt kind="label" tone={color.onAccent} centred>
              {refusal}
            </Txt>
          </Status>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sea: { flex: 1, backgroundColor: boardColor.sea },
  spokenOnly: { position: "absolute", color: "transparent", pointerEvents: "none" },
  sheet: {
    flex: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: size.column,
    gap: space.xs,
    paddingTop: space.sm,
    paddingHorizontal: space.sm,
    borderTopLeftRadius: corner.lg,
    borderTopRightRadius: corner.lg,
    backgroundColor: color.page,
  },
  refusal: {
    position: "absolute",
    // Over the tabs, so that it hides no corner of the island and no row.
    top: space.sm,
    left: space.sm,
    right: space.sm,
    minHeight: size.touch,
    justifyContent: "center",
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.md,
    backgroundColor: color.ink,
    pointerEvents: "none",
    ...shadow.raised,
  },
});
