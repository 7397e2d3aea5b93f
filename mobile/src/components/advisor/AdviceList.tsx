import { createContext, use, useCallback, useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, type LayoutChangeEvent } from "react-native";
import type { Advisor } from "@/hooks/useAdvisor";
import type { Focus } from "@/lib/advisor/situation";
import { space } from "@/theme";
import { FailureNotice } from "../ui/FailureNotice";
import { Txt } from "../ui/Txt";
import { RetryBar } from "./RetryBar";

/** What each tab's panel is given. */
export interface PanelProps {
  advisor: Advisor;
  focus: Focus;
  onFocus: (focus: Focus) => void;
}

type BringIntoView = (rowLayout: LayoutChangeEvent) => void;

const Scroller = createContext<BringIntoView>(() => undefined);

/** For a row's `onLayout`: a row grows as it opens, and the list then scrolls no more than it must to show it. */
export function useBringIntoView(): BringIntoView {
  return use(Scroller);
}

interface AdviceListProps {
  advisor: Advisor;
  /** Whether the list has nothing to show until the server answers. */
  empty?: boolean;
  /** The list returns to its top whenever this changes. */
  step?: number;
  children: ReactNode;
}

/** A panel's scrolling part. A failure is shown below it, where it moves no row. */
export function AdviceList({
  advisor: { error, retry, waiting },
  empty,
  step,
  children,
}: AdviceListProps): ReactElement {
  const list = useRef<ScrollView>(null);
  const window = useRef({ top: 0, height: 0 });
  const bringIntoView = useCallback<BringIntoView>(({ nativeEvent: { layout: row } }) => {
    const { top, height } = window.current;
    list.current?.scrollTo({ y: Math.min(row.y, Math.max(top, row.y + row.height + space.sm - height)) });
  }, []);
  useEffect(() => {
    if (window.current.top > 0) list.current?.scrollTo({ y: 0, animated: false });
  }, [step]);
  return (
    <>
      <ScrollView
        ref={list}
        testID="advice-list"
        tabIndex={0}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => (window.current.top = nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => (window.current.height = nativeEvent.layout.height)}
        contentContainerStyle={styles.list}
      >
        <Scroller value={bringIntoView}>{children}</Scroller>
        {waiting && empty && (
          <Txt kind="caption" centred style={styles.waiting}>
            Weighing up the island…
          </Txt>
        )}
        {error && empty && <FailureNotice error={error} onRetry={retry} />}
      </ScrollView>
      {error && !empty && <RetryBar error={error} onRetry={retry} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs, paddingBottom: space.sm },
  waiting: { padding: space.xl },
});
