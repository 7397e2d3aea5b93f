import type { Layout } from "@island/shared";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import type { AlignedPhoto } from "@/lib/scan/draft";
import { EDIT_STEPS, type EditStep } from "@/lib/scan/steps";
import type { EditsStore } from "@/store/editActions";
import { space } from "@/theme";
import { StepPage, type StepPageProps } from "../StepPage";

export interface Editor {
  store: EditsStore;
  photo: AlignedPhoto | null;
  /** Begins the steps' titles. */
  verb: "Check" | "Enter" | "Correct";
  frame?: Partial<Pick<StepPageProps, "steps" | "aside" | "notice">>;
  step: EditStep;
  onStep: (step: EditStep) => void;
  /** Back from the first step. */
  onLeave: () => void;
  onConfirm: (layout: Layout) => void;
}

interface EditPageProps {
  editor: Editor;
  title: string;
  board: ReactNode;
  footer: ReactNode;
  /** What the panel is about. A panel that was scrolled returns to its top when this changes. */
  topic?: string;
  children: ReactNode;
}

/** A board above a panel. The board gives way to the panel as far as it stays readable, and then the panel scrolls. */
export function EditPage({ editor, title, board, footer, topic, children }: EditPageProps): ReactElement {
  const { frame, step, onStep, onLeave } = editor;
  const before = EDIT_STEPS[EDIT_STEPS.indexOf(step) - 1];
  const panel = useRef<ScrollView>(null);
  useEffect(() => panel.current?.scrollTo({ y: 0, animated: false }), [topic]);
  return (
    <StepPage
      steps={EDIT_STEPS}
      {...frame}
      step={step}
      title={title}
      footer={footer}
      onBack={before ? () => onStep(before) : onLeave}
    >
      <View style={styles.board}>{board}</View>
      <ScrollView
        ref={panel}
        tabIndex={0}
        persistentScrollbar
        alwaysBounceVertical={false}
        style={styles.panel}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </StepPage>
  );
}

const styles = StyleSheet.create({
  board: { flexGrow: 1, flexShrink: 0, flexBasis: "34%", paddingHorizontal: space.lg },
  panel: { flexGrow: 0, flexShrink: 1, marginTop: space.sm },
  content: { gap: space.sm, paddingHorizontal: space.lg },
});
