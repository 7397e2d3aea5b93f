import Constants from "expo-constants";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";
import { corner, space } from "@/theme";
import icon from "../../../assets/icon.png";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Page } from "../ui/Page";
import { Txt } from "../ui/Txt";

export function AboutScreen(): ReactElement {
  return (
    <Page
      title="About"
      footer={<Button label="Replay guide" icon="play-outline" onPress={() => router.push("/guide")} />}
    >
      <View style={styles.brand}>
        <Image source={icon} aria-hidden style={styles.icon} />
        <Txt kind="display" centred>
          Island Setup
        </Txt>
        <Txt kind="caption">Version {Constants.expoConfig?.version}</Txt>
      </View>
      <Card>
        <Txt kind="overline">Unofficial companion</Txt>
        <Txt>
          Island Setup is an unofficial, independent companion for the physical board game. It has no link to
          the game&apos;s publishers, and they neither make nor endorse it.
        </Txt>
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", paddingVertical: space.xl },
  icon: { width: 96, height: 96, marginBottom: space.md, borderRadius: corner.lg },
});
