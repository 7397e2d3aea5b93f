import type { Quota } from "@island/shared";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { remainingLabel, resetDate } from "@/lib/scan/allowance";
import { space } from "@/theme";
import { Card } from "../ui/Card";
import { Txt } from "../ui/Txt";

export function AllowanceCard({ quota }: { quota: Quota }): ReactElement {
  return (
    <Card style={styles.card}>
      <Txt kind="overline">Photo scans</Txt>
      <Txt kind="title">{remainingLabel(quota, false)}</Txt>
      <Txt kind="caption">
        {quota.resetsAt
          ? `You get ${quota.limit} a month, next on ${resetDate(quota.resetsAt)}.`
          : `Guests get ${quota.limit} trial scan.`}
      </Txt>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs } });
