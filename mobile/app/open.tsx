import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { OpenCodeScreen } from "@/components/share/OpenCodeScreen";

export default function OpenRoute(): ReactElement {
  const linkedCode = useLocalSearchParams().code?.toString();
  return <OpenCodeScreen key={linkedCode} linkedCode={linkedCode} />;
}
