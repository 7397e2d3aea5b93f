import type { Layout } from "@island/shared";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { AlignedPhoto } from "@/lib/scan/draft";
import { EDIT_STEPS, type EditStep } from "@/lib/scan/steps";
import type { EditsStore } from "@/store/editActions";
import { space } from "@/theme";
import { StepPage, type StepPageProps } from "../StepPage";
import { ScrollPanel, type ScrollPanelProps } from "./ScrollPanel";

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

interface EditPageProps extends ScrollPanelProps {
  editor: Editor;
  title: string;
  board: ReactNode;
  footer: ReactNode;
}

/** A board above a panel. The board gives way to the panel as far as it stays readable, and then the panel scrolls. */
export function EditPage({ editor, title, board, footer, ...panel }: EditPageProps): ReactElement {
  const { frame, step, onStep, onLeave } = editor;
  const before = EDIT_STEPS[EDIT_STEPS.indexOf(step) - 1];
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
      <ScrollPanel {...panel} />
    </StepPage>
  );
}

const styles = StyleSheet.create({
  board: { flexGrow: 1, flexShrink: 0, flexBasis: "34%", paddingHorizontal: space.lg },
});
