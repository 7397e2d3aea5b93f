import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import { color } from "@/theme";
import { Notice } from "../../ui/Notice";
import { Txt } from "../../ui/Txt";

type FindingsProps = Pick<ComponentProps<typeof Notice>, "mood" | "title" | "action"> & { lines: string[] };

/** A notice with a line for each mismatch or hint. */
export function Findings({ lines, mood, title, action }: FindingsProps): ReactElement {
  return (
    <Notice mood={mood} title={title} action={action}>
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
