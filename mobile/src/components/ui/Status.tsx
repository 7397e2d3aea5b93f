import { useEffect, type ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { announce } from "@/services/announce";

interface StatusProps extends ViewProps {
  /** What a screen reader says when this appears, and whenever the words change. */
  says: string;
}

/** A view whose changes are told to a screen reader. iOS has no live regions, so `aria-live` would not do. */
export function Status({ says, ...view }: StatusProps): ReactElement {
  useEffect(() => {
    if (says) announce(says);
  }, [says]);
  return <View role="status" {...view} />;
}
