import { memo, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { goBack } from "@/services/navigation";
import { space } from "@/theme";
import { IconButton } from "../ui/IconButton";
import { TableSheet } from "./TableSheet";

interface MapControlsProps {
  showsPhoto: boolean;
  /** Absent for a board that has no photo. */
  onShowPhoto?: (shown: boolean) => void;
}

/** What floats in the corners of the sea. */
export const MapControls = memo(function MapControls({
  showsPhoto,
  onShowPhoto,
}: MapControlsProps): ReactElement {
  const [tableOpen, setTableOpen] = useState(false);
  return (
    <>
      <IconButton label="Back" icon="chevron-back" onPress={goBack} style={styles.back} />
      <IconButton
        label="Your table"
        icon="people-outline"
        onPress={() => setTableOpen(true)}
        style={styles.table}
      />
      {onShowPhoto && (
        <IconButton
          label={showsPhoto ? "Show the drawn board" : "Show your photo"}
          icon={showsPhoto ? "map-outline" : "image-outline"}
          onPress={() => onShowPhoto(!showsPhoto)}
          style={styles.photo}
        />
      )}
      {tableOpen && <TableSheet onClose={() => setTableOpen(false)} />}
    </>
  );
});

const styles = StyleSheet.create({
  back: { position: "absolute", top: space.sm, left: space.sm },
  table: { position: "absolute", top: space.sm, right: space.sm },
  photo: { position: "absolute", bottom: space.sm, left: space.sm },
});
