import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useMeasuredSize } from "@/hooks/useMeasuredSize";
import { shadow, space } from "@/theme";
import { IconButton } from "../../ui/IconButton";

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
    <View style={styles.panel}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        alwaysBounceVertical={false}
        onLayout={onLayout}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        onScroll={({ nativeEvent }) => setAtTop(nativeEvent.contentOffset.y <= 0)}
        scrollEventThrottle={16}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {view && atTop && contentHeight > view.height + space.xl && (
        <IconButton
          label="Show more"
          icon="arrow-down"
          onPress={() => scroller.current?.scrollTo({ y: view.height - space.xxl })}
          style={styles.more}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, marginTop: space.sm },
  content: { gap: space.sm, paddingHorizontal: space.lg },
  more: { position: "absolute", right: space.xs, bottom: 0, ...shadow.raised },
});
