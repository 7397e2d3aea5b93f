import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { AnalysisScreen } from "@/components/advisor/AnalysisScreen";

export default function AnalysisRoute(): ReactElement {
  const { view } = useLocalSearchParams<{ view?: string }>();
  return <AnalysisScreen startsOnSetup={view === "setup"} />;
}
