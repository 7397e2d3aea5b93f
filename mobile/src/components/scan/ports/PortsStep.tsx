import { harborsOwed } from "@island/shared";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { useHarborChooser, type HarborChooser } from "@/hooks/useHarborChooser";
import { useStraightPhoto } from "@/hooks/useStraightPhoto";
import { isInQuestion } from "@/lib/scan/ports";
import { EditPage, type Editor } from "../edit/EditPage";
import { FooterButton, FooterIcon, FooterRow, UndoButton } from "../edit/FooterRow";
import { PortsBoard } from "./PortsBoard";
import { PortsPanel } from "./PortsPanel";

/** Each state has at most one main action. */
function PortsActions({
  chooser,
  onContinue,
}: {
  chooser: HarborChooser;
  onContinue: () => void;
}): ReactElement {
  const { focus, harbor, harbors } = chooser;
  if (focus.mode === "overview") {
    const look = harborsOwed(harbors).length > 0 ? "secondary" : "primary";
    return <FooterButton look={look} label="Continue" onPress={onContinue} />;
  }
  if (focus.mode === "move")
    return <FooterButton look="secondary" label="Cancel move" onPress={() => chooser.select(focus.coast)} />;
  if (focus.mode === "classic") {
    return (
      <>
        <FooterButton
          look="secondary"
          label="Rotate"
          onPress={() => chooser.tryClassic(focus.turn + 1)}
          repeatable
        />
        <FooterButton
          label={focus.replaced.length > 0 ? "Replace" : "Yes"}
          onPress={() => chooser.apply(focus.plan)}
        />
      </>
    );
  }
  const close = (): void => chooser.select(null);
  if (!harbor) return <FooterButton look="secondary" label="Cancel" onPress={close} />;
  if (harbor.type && !isInQuestion(harbors, harbor)) return <FooterButton label="Done" onPress={close} />;
  const guess = harbor.type;
  return (
    <>
      <FooterButton look="secondary" label="See all" onPress={close} />
      {guess && <FooterButton label="Yes" onPress={() => chooser.choose(focus.coast, guess)} />}
    </>
  );
}

export function PortsStep({ editor }: { editor: Editor }): ReactElement {
  const chooser = useHarborChooser(editor.store);
  const tiles = useStore(editor.store, (edits) => edits.tiles.now);
  const photo = useStraightPhoto(editor.photo);
  const { mode, coast } = chooser.focus;
  return (
    <EditPage
      editor={editor}
      title={`${editor.verb} harbors`}
      topic={`${mode} ${coast}`}
      board={<PortsBoard chooser={chooser} photo={photo} tiles={tiles} />}
      footer={
        <FooterRow>
          {mode === "classic" ? (
            <FooterIcon label="Cancel" icon="close" onPress={() => chooser.select(null)} />
          ) : (
            <UndoButton enabled={chooser.canUndo} onPress={chooser.undo} />
          )}
          <PortsActions chooser={chooser} onContinue={() => editor.onStep("confirm")} />
        </FooterRow>
      }
    >
      <PortsPanel chooser={chooser} photo={photo} />
    </EditPage>
  );
}
