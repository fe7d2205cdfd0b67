import { Row, RowGroup, SectionLabel } from "@/components/kit";
import { SIZE } from "@/constants/layout";
import { useOnline } from "@/hooks/useOnline";
import type { PhotoCheck } from "@/records/schemas";
import { formatMoment } from "@/services/dates";
import { takenAtOf } from "@/services/photos/checks";
import { describeCheck } from "@/services/photos/wording";
import { StoredPhoto } from "./StoredPhoto";

interface PhotoListProps {
  checks: PhotoCheck[];
  now: Date;
  onOpen: (checkId: string) => void;
}

export function PhotoList({ checks, now, onOpen }: PhotoListProps) {
  const online = useOnline();
  if (checks.length === 0) return null;
  return (
    <>
      <SectionLabel>Recent photos</SectionLabel>
      <RowGroup>
        {checks.map((check) => (
          <Row
            key={check.id}
            lead={<StoredPhoto photoId={check.id} size={SIZE.target} />}
            title={describeCheck(check, online).title}
            detail={formatMoment(takenAtOf(check), now)}
            onPress={() => onOpen(check.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
