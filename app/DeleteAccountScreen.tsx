import { ExportChoices } from "@/components/account/ExportChoices";
import { Button, Notice, Row, RowGroup, Screen, SectionLabel, TopBar, useConfirm } from "@/components/kit";
import { useAccount } from "@/contexts/AccountContext";
import { useDeleteAccount } from "@/hooks/useAccountActions";
import { useOnline } from "@/hooks/useOnline";

export function DeleteAccountScreen() {
  const { user, tier } = useAccount();
  const online = useOnline();
  const confirm = useConfirm();
  const deletion = useDeleteAccount();

  async function deleteIfSure() {
    const isSure = await confirm({
      title: "Delete your account?",
      message: "All your pools and their history go for good. This can’t be undone.",
      confirmLabel: "Delete everything",
      cancelLabel: "Keep my account",
      danger: true,
    });
    if (isSure) deletion.mutate();
  }

  return (
    <Screen
      header={<TopBar title="Delete account" subtitle={user.email ?? undefined} />}
      dock={
        <Button
          label="Delete my account"
          variant="danger"
          disabled={!online}
          busy={deletion.isPending}
          onPress={deleteIfSure}
        />
      }
    >
      {!online && (
        <Notice
          tint="attention"
          icon="cloud-offline-outline"
          title="You’re offline"
          detail="Deleting needs a connection. Export works now."
        />
      )}
      {tier === "paid" && (
        <Notice
          tint="attention"
          title="Cancel Plus in your app store"
          detail="Deleting your account doesn’t end the subscription."
        />
      )}
      <SectionLabel>First, keep a copy</SectionLabel>
      <ExportChoices />
      <SectionLabel>What gets deleted</SectionLabel>
      <RowGroup>
        <Row icon="cloud-outline" title="On our server" detail="Your pools, history, photos and coach messages" />
        <Row icon="phone-portrait-outline" title="On this phone" detail="The same, and all your reminders" />
      </RowGroup>
    </Screen>
  );
}
