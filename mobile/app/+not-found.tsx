import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Page } from "@/components/ui/Page";
import { Txt } from "@/components/ui/Txt";
import { goToBoard } from "@/services/navigation";

export default function NotFoundRoute(): ReactElement {
  return (
    <Page title="Nothing here" footer={<Button label="Go to the board" onPress={goToBoard} />}>
      <Txt>This link leads nowhere in Island Setup. If a friend sent it, ask for the board&apos;s code.</Txt>
    </Page>
  );
}
