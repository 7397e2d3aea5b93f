import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { goBack } from "@/services/navigation";
import { color, size, space } from "@/theme";
import { IconButton } from "./IconButton";
import { Txt } from "./Txt";

interface PageProps {
  title: string;
  overline?: string;
  /** Null hides the Back button. */
  onBack?: (() => void) | null;
  /** At the header's right. */
  aside?: ReactNode;
  /** Stays under the thumb while the body scrolls. */
  footer?: ReactNode;
  /** For a body that fills the screen and lays itself out, with no padding. */
  fixed?: boolean;
  children: ReactNode;
}

export function Page({
  title,
  overline,
  onBack = goBack,
  aside,
  footer,
  fixed,
  children,
}: PageProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View role="main" style={[styles.column, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          {onBack && <IconButton label="Back" icon="chevron-back" onPress={onBack} />}
          <View style={styles.heading}>
            <View style={styles.titles}>
              {overline && <Txt kind="overline">{overline}</Txt>}
              <Txt kind="title" role="heading">
                {title}
              </Txt>
            </View>
            {aside}
          </View>
        </View>
        {fixed ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView contentContainerStyle={styles.body} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: color.page },
  column: { flex: 1, width: "100%", maxWidth: size.column, alignSelf: "center" },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  // The aside drops below a title that leaves it no room.
  heading: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.md },
  titles: { flexGrow: 1, flexShrink: 1 },
  fill: { flex: 1 },
  body: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingTop: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
});
