import { useEffect, type ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { useQuota } from "@/hooks/useQuota";
import { useSavedCodes } from "@/hooks/useSavedCodes";
import { forgetEndedAccount, useSessionStore } from "@/store/useSessionStore";
import { color } from "@/theme";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { FailureNotice } from "../ui/FailureNotice";
import { Notice } from "../ui/Notice";
import { Page } from "../ui/Page";
import { Txt } from "../ui/Txt";
import { AllowanceCard } from "./AllowanceCard";
import { DeleteAccount } from "./DeleteAccount";
import { OwnerCard } from "./OwnerCard";
import { SavedCodeRow } from "./SavedCodeRow";

export function AccountScreen(): ReactElement {
  const email = useSessionStore((sessions) => sessions.account?.email);
  const justDeleted = useSessionStore((sessions) => sessions.ended?.cause === "deleted");
  const quota = useQuota();
  const codes = useSavedCodes();
  const failure = quota.error ?? (codes.isFetchNextPageError ? null : codes.error);
  const showOlder = (): void => void codes.fetchNextPage();

  useEffect(() => (justDeleted ? forgetEndedAccount : undefined), [justDeleted]);

  function reload(): void {
    void quota.refetch();
    void codes.refetch();
  }

  return (
    <Page title="Account">
      {justDeleted && <Notice mood="good" title="Your account is deleted" />}
      {failure && <FailureNotice error={failure} onRetry={reload} />}
      <OwnerCard email={email} />
      {quota.data && <AllowanceCard quota={quota.data} />}
      {codes.data && (
        <Card>
          <Txt kind="overline">Saved codes</Txt>
          {codes.data.length === 0 && (
            <Txt tone={color.muted}>None yet. Share a board as a link or code, and it is kept here.</Txt>
          )}
          {codes.data.map((saved) => (
            <SavedCodeRow key={saved.code} saved={saved} />
          ))}
          {codes.isFetchNextPageError && <FailureNotice error={codes.error} onRetry={showOlder} />}
          {codes.hasNextPage && (
            <Button
              label="Show older codes"
              look="secondary"
              compact
              busy={codes.isFetchingNextPage}
              onPress={showOlder}
            />
          )}
        </Card>
      )}
      {(quota.isPending || codes.isPending) && (
        <ActivityIndicator aria-label="Loading" color={color.accent} />
      )}
      {email && <DeleteAccount />}
    </Page>
  );
}
