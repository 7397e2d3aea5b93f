import type { ConfigContext } from "expo/config";

export default function withSettings({ config }: ConfigContext): ConfigContext["config"] {
  return {
    ...config,
    extra: {
      apiUrl: process.env.EXPO_PUBLIC_API_URL,
      devApiPort: process.env.PORT ?? "3000",
      standIn: process.env.EXPO_PUBLIC_STAND_IN === "1",
    },
  };
}
