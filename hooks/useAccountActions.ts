import { useMutation } from "@tanstack/react-query";
import { useAccount, useAccounts } from "@/contexts/AccountContext";
import { useDevice } from "@/contexts/DeviceContext";
import { useConfirm } from "@/contexts/FeedbackContext";
import { plural } from "@/engine";
import type { ExportFormat } from "@/records/export";
import { exportData } from "@/services/account/exportData";
import { unsentChanges } from "@/services/sync/unsent";

export function useExport() {
  const { logbook, user } = useAccount();
  const { shareFile } = useDevice();
  return useMutation({
    mutationFn: (format: ExportFormat) => exportData(logbook, user, format).then(shareFile),
    meta: { showsOwnError: true },
  });
}

/** Asks first when records are unsent. */
export function useSignOut() {
  const { logbook } = useAccount();
  const accounts = useAccounts();
  const confirm = useConfirm();
  const agreesToLeave = (unsent: number) =>
    confirm({
      title: "Sign out before syncing?",
      message: `This phone has ${plural(unsent, "change")} that your account doesn’t have yet. Nothing is deleted, but nothing syncs until you sign in here again.`,
      confirmLabel: "Sign out anyway",
      cancelLabel: "Stay signed in",
    });
  return useMutation({
    async mutationFn() {
      const unsent = await unsentChanges(logbook);
      if (unsent === 0 || (await agreesToLeave(unsent))) await accounts.signOut();
    },
  });
}

export function useDeleteAccount() {
  const accounts = useAccounts();
  return useMutation({ mutationFn: accounts.deleteAccount });
}
