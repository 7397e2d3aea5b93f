import type { ReactElement } from "react";
import { ConfirmStep } from "./confirm/ConfirmStep";
import type { Editor } from "./edit/EditPage";
import { PortsStep } from "./ports/PortsStep";
import { ReviewStep } from "./review/ReviewStep";

const STEPS = { review: ReviewStep, ports: PortsStep, confirm: ConfirmStep };

/** Review, Ports and Confirm: the one editor of a scanned, entered or corrected board. */
export function BoardEditor(editor: Editor): ReactElement {
  const Step = STEPS[editor.step];
  return <Step editor={editor} />;
}
