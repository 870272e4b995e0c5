import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { t } from '../../i18n';
import { photoFileUri } from '../../services/photos/photoFiles';
import { Chip, Icon, Photo, Tappable } from '../common';

function UnsentImage({ file }: { file: string }): ReactElement {
  const [uri, setUri] = useState<string>();
  useEffect(() => void photoFileUri(file).then(setUri), [file]);
  return <Image source={uri} accessibilityLabel="" contentFit="cover" style={StyleSheet.absoluteFill} />;
}

interface PhotoTileProps {
  id: string;
  /** Set for a photo that is still only on this device. */
  file: string | undefined;
  position: number;
  hasFailed: boolean;
  onPress: () => void;
}

export function PhotoTile({ id, file, position, hasFailed, onPress }: PhotoTileProps): ReactElement {
  const badge = hasFailed ? t('profiles.photos.notSent') : position === 1 && t('profiles.photos.main');
  const label = t('profiles.photos.sheetTitle', { position });
  return (
    <Tappable aria-label={badge ? `${label}, ${badge}` : label} onPress={onPress} style={tileStyles.tile}>
      {file ? (
        <UnsentImage file={file} />
      ) : (
        <Photo name="" photoId={id} quality="thumb" initialsSize={space.xxl} style={styles.saved} />
      )}
      <View style={[styles.plate, styles.pencil]}>
        <Icon name="pencil" size={space.md} />
      </View>
      {badge && (
        <View style={[styles.plate, styles.badge]}>
          <Chip label={badge} tone={hasFailed ? 'error' : 'peach'} />
        </View>
      )}
    </Tappable>
  );
}

export const tileStyles = StyleSheet.create({
  tile: { flex: 1, borderRadius: radius.md, overflow: 'hidden', backgroundColor: colors.surface },
});

const styles = StyleSheet.create({
  saved: { flex: 1, borderRadius: 0 },
  plate: { position: 'absolute', borderRadius: radius.sm, backgroundColor: colors.page },
  pencil: { top: space.xs, right: space.xs, padding: 6 },
  badge: { left: space.xs, bottom: space.xs },
});
