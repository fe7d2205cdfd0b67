import { useNavigation } from "@react-navigation/native";
import { Notice } from "@/components/kit";

/** Stands in for the controls of a pool that the free tier can't edit. */
export function ReadOnlyNotice() {
  const navigation = useNavigation();
  return (
    <Notice
      icon="lock-closed"
      title="Upgrade to edit"
      detail="The free plan edits one pool. Nothing here is deleted."
      onPress={() => navigation.navigate("Upgrade")}
    />
  );
}
