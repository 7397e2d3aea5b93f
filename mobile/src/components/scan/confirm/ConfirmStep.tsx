import { enteredTiles, fillHarbors, knownHarbors } from "@island/shared";
import { Fragment, useMemo, useState, type ReactElement } from "react";
import { useStore } from "zustand";
import { confirmFindings, offeredRepair, type Repair, type TappedPiece } from "@/lib/scan/confirm";
import type { Subject } from "@/lib/scan/edits";
import { editHarbors, editTiles, undoEdit } from "@/store/editActions";
import { color } from "@/theme";
import { IconButton } from "../../ui/IconButton";
import { EditPage, type Editor } from "../edit/EditPage";
import { Findings } from "../edit/Findings";
import { FooterButton, FooterRow, UndoButton } from "../edit/FooterRow";
import { ConfirmBoard } from "./ConfirmBoard";

export function ConfirmStep({ editor }: { editor: Editor }): ReactElement {
  const { store } = editor;
  const tiles = useStore(store, (edits) => edits.tiles.now);
  const plan = useStore(store, (edits) => edits.harbors.now);
  const harbors = useMemo(() => fillHarbors(plan), [plan]);
  const layout = useMemo(
    () => ({ tiles: enteredTiles(tiles), harbors: knownHarbors(harbors) }),
    [tiles, harbors],
  );
  const [tapped, setTapped] = useState<TappedPiece>({});
  const [repaired, setRepaired] = useState<Subject[]>([]);
  const repair = offeredRepair(tiles, harbors, tapped);
  const findings = confirmFindings(tiles, harbors);
  const faults = findings.filter(({ mood }) => mood !== "good");
  const blocked = faults.length > 0;

  function mend(offer: Repair): void {
    if (offer.subject === "tiles") editTiles(store, offer.tiles);
    else editHarbors(store, { ...plan, places: offer.harbors });
    setRepaired([offer.subject, ...repaired]);
  }

  function undo(): void {
    undoEdit(store, repaired[0]);
    setRepaired(repaired.slice(1));
  }

  return (
    <EditPage
      editor={editor}
      title={blocked ? "Not ready yet" : "Your board"}
      topic={repair?.subject}
      board={
        <ConfirmBoard tiles={tiles} harbors={harbors} layout={layout} repair={repair} onTap={setTapped} />
      }
      footer={
        <FooterRow>
          {repaired.length > 0 && <UndoButton enabled onPress={undo} />}
          {repair && <FooterButton label="Apply fix" onPress={() => mend(repair)} />}
          <FooterButton
            label="Confirm"
            look={repair ? "secondary" : "primary"}
            disabled={blocked}
            onPress={() => editor.onConfirm(layout)}
          />
        </FooterRow>
      }
    >
      {(blocked ? faults : findings).map(({ step, subject, ...finding }) => (
        <Fragment key={subject}>
          <Findings
            {...finding}
            action={
              <IconButton
                label={`Edit ${subject}`}
                icon="pencil"
                tone={color.accent}
                onPress={() => editor.onStep(step)}
              />
            }
          />
          {repair?.subject === subject && (
            <Findings
              icon="color-wand"
              title="The smallest fix"
              lines={[...repair.lines, "Or tap another piece that is outlined in red."]}
            />
          )}
        </Fragment>
      ))}
    </EditPage>
  );
}
