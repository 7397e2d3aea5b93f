import type { ConfigContext } from "expo/config";

type AppConfig = ConfigContext["config"];

/** Lets a shared https link open the app. The server at that address answers with the association files. */
function withSharedLinks(config: AppConfig, address: string | undefined): AppConfig {
  if (!address?.startsWith("https://")) return config;
  const host = new URL(address).hostname;
  const sharedLink = {
    action: "VIEW",
    autoVerify: true,
    category: ["BROWSABLE", "DEFAULT"],
    data: [{ scheme: "https", host, pathPrefix: "/b/" }],
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: { ...config.android, intentFilters: [sharedLink] },
  };
}

export default function withSettings({ config }: ConfigContext): AppConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim();
  return {
    ...withSharedLinks(config, process.env.PUBLIC_URL?.trim() || apiUrl),
    extra: {
      apiUrl,
      devApiPort: process.env.PORT ?? "3000",
      standIn: process.env.EXPO_PUBLIC_STAND_IN === "1",
    },
  };
}
