import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { Icon, Text } from "@/components/kit";
import { RADIUS, SPACE } from "@/constants/layout";
import { themedStyles } from "@/hooks/themedStyles";
import { usePhotoUri } from "@/hooks/usePhotos";

interface StoredPhotoProps {
  photoId: string;
  /** The side of a square thumbnail. Without it, the photo fills the width. */
  size?: number;
  /** A wide strip from the middle, in place of the whole picture. */
  banner?: boolean;
}

export function StoredPhoto({ photoId, size, banner }: StoredPhotoProps) {
  const styles = useStyles();
  const { data: uri, errorUpdateCount } = usePhotoUri(photoId);
  const isMissing = errorUpdateCount > 0;
  const shape = size ? { width: size, height: size, borderRadius: size / 4 } : { aspectRatio: banner ? 2 : 4 / 3 };
  return (
    <View style={[styles.frame, shape]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel="Your photo"
          contentFit={size || banner ? "cover" : "contain"}
          cachePolicy="memory"
          recyclingKey={photoId}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <Icon name={isMissing ? "cloud-offline-outline" : "image-outline"} tone="muted" />
          {isMissing && !size && <Text variant="hint">Not on this phone yet</Text>}
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    borderRadius: RADIUS.field,
    overflow: "hidden",
    backgroundColor: colors.well,
  },
}));
