import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useMeasuredSize } from "@/hooks/useMeasuredSize";
import { color, space } from "@/theme";
import { Icon } from "../../ui/Icon";

export interface ScrollPanelProps {
  /** What the panel is about. It returns to its top when this changes. */
  topic?: string;
  children: ReactNode;
}

/** As high as its content where there is room. Its edge may fall between two rows, so it shows when more follows. */
export function ScrollPanel({ topic, children }: ScrollPanelProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const [view, onLayout] = useMeasuredSize();
  const [contentHeight, setContentHeight] = useState(0);
  const [atTop, setAtTop] = useState(true);
  useEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [topic]);
  return (
    <View onLayout={onLayout} style={styles.panel}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        alwaysBounceVertical={false}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        onScroll={({ nativeEvent }) => setAtTop(nativeEvent.contentOffset.y <= 0)}
        scrollEventThrottle={16}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {view && contentHeight > view.height + space.sm && (
        <View testID="more-below" style={[styles.more, !atTop && styles.seen]}>
          <Icon name="chevron-down" tone={color.accent} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, marginTop: space.sm },
  content: { gap: space.sm, paddingHorizontal: space.lg },
  more: { alignItems: "center", borderTopWidth: 1, borderColor: color.line },
  seen: { opacity: 0 },
});
