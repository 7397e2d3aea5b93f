import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { SignInScreen } from "@/components/account/SignInScreen";

export default function SignInRoute(): ReactElement {
  const { mode } = useLocalSearchParams();
  return <SignInScreen firstMode={mode === "signup" ? "signup" : "signin"} />;
}
