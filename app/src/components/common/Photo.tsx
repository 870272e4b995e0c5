import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { settings } from '../../config/settings';
import { fonts, gradients, radius } from '../../constants/theme';
import { useSession } from '../../store/session';
import { AppText } from './AppText';
import { Icon } from './Icon';

type Quality = 'thumb' | 'full';

// Memoised, because in a browser every new source object is fetched again.
const AuthorisedImage = memo(function AuthorisedImage({
  photoId,
  quality,
}: {
  photoId: string;
  quality: Quality;
}) {
  const token = useSession((session) => session.token);
  if (!token) return null;
  const source = {
    uri: `${settings.apiUrl}/photos/${photoId}?size=${quality}`,
    headers: { Authorization: `Bearer ${token}` },
  };
  return (
    <Image
      source={source}
      accessibilityLabel=""
      contentFit="cover"
      cachePolicy="memory-disk"
      style={StyleSheet.absoluteFill}
    />
  );
});

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  return letters.slice(0, 2).join('').toUpperCase();
}

interface PhotoProps {
  name: string;
  photoId?: string | null;
  quality?: Quality;
  /** Read aloud. Without it the photo is decoration beside a written name. */
  label?: string;
  initialsSize?: number;
  style?: StyleProp<ViewStyle>;
}

/** Initials show while the photo loads, and stay when there is none to be had. */
export function Photo({
  name,
  photoId,
  quality = 'full',
  label,
  initialsSize = 64,
  style,
}: PhotoProps): ReactElement {
  const initials = initialsOf(name);
  return (
    <View
      accessible={Boolean(label)}
      role="img"
      aria-label={label}
      aria-hidden={!label}
      style={[styles.frame, style]}
    >
      <LinearGradient
        colors={gradients.initials}
        start={[0, 0]}
        end={[1, 1]}
        style={StyleSheet.absoluteFill}
      />
      {initials ? (
        <AppText
          allowFontScaling={false}
          style={{ fontFamily: fonts.semibold, fontSize: initialsSize, lineHeight: initialsSize * 1.4 }}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name="person" size={initialsSize * 1.3} />
      )}
      {photoId ? <AuthorisedImage key={photoId} photoId={photoId} quality={quality} /> : null}
    </View>
  );
}

export function Avatar({
  name,
  photoId,
  size = 52,
}: Pick<PhotoProps, 'name' | 'photoId'> & { size?: number }): ReactElement {
  return (
    <Photo
      name={name}
      photoId={photoId}
      quality="thumb"
      initialsSize={size * 0.38}
      style={{ width: size, height: size, borderRadius: radius.round }}
    />
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.lg, overflow: 'hidden' },
});
