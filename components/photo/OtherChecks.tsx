import { useNavigation } from "@react-navigation/native";
import { Row, RowGroup } from "@/components/kit";

/** What a photo can't tell. */
export function OtherChecks() {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Row
        icon="flask-outline"
        tint="link"
        title="Test the water"
        detail="A photo can’t see sanitizer or pH"
        onPress={() => navigation.navigate("EnterNumbers")}
      />
      <Row
        icon="checkbox-outline"
        title="Do the checklist"
        detail="Daily care with no test kit"
        onPress={() => navigation.navigate("Checklist")}
      />
    </RowGroup>
  );
}
