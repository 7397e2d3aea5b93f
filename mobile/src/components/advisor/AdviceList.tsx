import type { ReactElement, ReactNode, Ref } from "react";
import { ScrollView, StyleSheet } from "react-native";
import type { Advisor } from "@/hooks/useAdvisor";
import { space } from "@/theme";
import { FailureNotice } from "../ui/FailureNotice";
import { Txt } from "../ui/Txt";

interface AdviceListProps {
  advisor: Advisor;
  /** Whether the list has nothing to show until the server answers. */
  empty?: boolean;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** The panel's scrolling part, with the connection's state. */
export function AdviceList({
  advisor: { error, retry, waiting },
  empty,
  ref,
  children,
}: AdviceListProps): ReactElement {
  return (
    <ScrollView ref={ref} tabIndex={0} contentContainerStyle={styles.list}>
      {error && <FailureNotice error={error} onRetry={retry} />}
      {children}
      {waiting && empty && (
        <Txt kind="caption" centred style={styles.waiting}>
          Weighing up the island…
        </Txt>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6, paddingBottom: space.lg },
  waiting: { padding: space.xl },
});
