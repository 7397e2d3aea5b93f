import { useEffect, type ComponentProps, type ReactElement } from "react";
import { View } from "react-native";
import { announce } from "@/services/announce";
import { color } from "@/theme";
import { Notice } from "../../ui/Notice";
import { Txt } from "../../ui/Txt";

type FindingsProps = Pick<ComponentProps<typeof Notice>, "mood" | "icon" | "title" | "action"> & {
  lines: string[];
};

/** A notice with a line for each mismatch or hint. */
export function Findings({ lines, ...notice }: FindingsProps): ReactElement {
  const spoken = lines.join("\n");
  useEffect(() => announce(spoken), [spoken]);
  return (
    <Notice {...notice}>
      <View role="list">
        {lines.map((line) => (
          <Txt key={line} role="listitem" kind="caption" tone={color.ink}>
            {line}
          </Txt>
        ))}
      </View>
    </Notice>
  );
}
