import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { AppText } from './AppText';
import { Row, Stack } from './Layout';
import { Avatar } from './Photo';
import { Tappable } from './Tappable';
import { useIsCramped } from './useIsCramped';

interface PersonRowProps {
  name: string;
  /** Shown in place of the name, as in "Asha, 27". */
  title?: string;
  photoId?: string | null;
  avatarSize?: number;
  chip?: ReactNode;
  /** The teal line, for how the viewer is connected. */
  highlight?: string;
  caption?: string;
  /** More lines under the caption. */
  children?: ReactNode;
  onPress?: () => void;
  /** Sits outside the pressable part, so it may be a control. */
  trailing?: ReactNode;
}

/** With very large text, the lines go under the photo and take the whole width. */
export function PersonRow({
  name,
  title = name,
  photoId,
  avatarSize,
  chip,
  highlight,
  caption,
  children,
  onPress,
  trailing,
}: PersonRowProps): ReactElement {
  const isCramped = useIsCramped();
  const layout = isCramped ? styles.stacked : styles.beside;
  const person = (
    <>
      <Avatar name={name} photoId={photoId} size={avatarSize} />
      <Stack grow={!isCramped} gap="none" style={styles.lines}>
        <Row wrap gap="none" style={styles.nameLine}>
          <AppText variant="strong" numberOfLines={2}>
            {title}
          </AppText>
          {chip}
        </Row>
        {highlight ? (
          <AppText variant="small" tone="teal">
            {highlight}
          </AppText>
        ) : null}
        {caption ? (
          <AppText variant="small" color="muted" numberOfLines={2}>
            {caption}
          </AppText>
        ) : null}
        {children}
      </Stack>
    </>
  );
  return (
    <Row gap="sm">
      {onPress ? (
        <Tappable onPress={() => onPress()} style={layout}>
          {person}
        </Tappable>
      ) : (
        <Stack style={layout}>{person}</Stack>
      )}
      {trailing ? (
        <Row gap="none" style={isCramped && styles.corner}>
          {trailing}
        </Row>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  stacked: { flex: 1, gap: space.sm },
  corner: { position: 'absolute', top: 0, right: 0 },
  beside: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  lines: { rowGap: 2 },
  nameLine: { columnGap: space.sm },
});
