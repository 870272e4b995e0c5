import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { t } from '../../i18n';
import { Avatar, Photo, Row, Tappable } from '../common';

const THUMBNAIL = 44;
const WITHOUT_PHOTO = 120;

/** Swipe, or tap a thumbnail. */
export function Gallery({ name, photoIds }: { name: string; photoIds: string[] }): ReactElement {
  const pages = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [shown, setShown] = useState(0);
  const labelOf = (index: number): string =>
    t('profiles.photoOf', { position: index + 1, total: photoIds.length });
  if (photoIds.length === 0) return <Avatar name={name} size={WITHOUT_PHOTO} />;
  return (
    <View>
      <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <ScrollView
          ref={pages}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
        >
          {photoIds.map((photoId, index) => (
            <Photo
              key={photoId}
              name={name}
              photoId={photoId}
              label={labelOf(index)}
              style={{ width, height: width, borderRadius: 0 }}
            />
          ))}
        </ScrollView>
      </View>
      {photoIds.length > 1 && (
        <Row gap="none" style={styles.thumbnails}>
          {photoIds.map((photoId, index) => (
            <Tappable
              key={photoId}
              aria-label={labelOf(index)}
              onPress={() => pages.current?.scrollTo({ x: index * width })}
              style={[styles.thumbnail, index === shown && styles.shown]}
            >
              <Photo name="" photoId={photoId} quality="thumb" initialsSize={space.lg} style={styles.small} />
            </Tappable>
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: radius.lg, overflow: 'hidden', backgroundColor: colors.surface },
  thumbnails: {
    position: 'absolute',
    bottom: space.sm,
    alignSelf: 'center',
    padding: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.scrim,
  },
  thumbnail: {
    width: THUMBNAIL,
    height: THUMBNAIL,
    borderRadius: radius.sm,
    borderWidth: 2,
    borderColor: colors.clear,
    overflow: 'hidden',
  },
  shown: { borderColor: colors.peach },
  small: { flex: 1, borderRadius: radius.sm - 2 },
});
