import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { SignOutRow } from "@/components/account/SignOutRow";
import { IconButton, Row, RowGroup, Sheet } from "@/components/kit";
import { useAccount } from "@/contexts/AccountContext";

/** The ways out for an owner who has no pool yet, and so no Settings tab. */
export function AccountMenu() {
  const navigation = useNavigation();
  const { user } = useAccount();
  const [open, setOpen] = useState(false);

  function startDeletion() {
    setOpen(false);
    navigation.navigate("DeleteAccount");
  }

  return (
    <>
      <IconButton icon="person-outline" label="Your account" onPress={() => setOpen(true)} />
      <Sheet visible={open} title="Your account" lead={user.email ?? undefined} onClose={() => setOpen(false)}>
        <RowGroup>
          <SignOutRow />
          <Row compact danger icon="trash-outline" title="Delete account" onPress={startDeletion} />
        </RowGroup>
      </Sheet>
    </>
  );
}
