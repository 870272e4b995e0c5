import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { AppText } from './AppText';
import { Row, Stack } from './Layout';
import { Avatar } from './Photo';
import { Tappable } from './Tappable';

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
  const person = (
    <>
      <Avatar name={name} photoId={photoId} size={avatarSize} />
      <Stack grow gap="none" style={styles.lines}>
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
        <Tappable onPress={() => onPress()} style={styles.person}>
          {person}
        </Tappable>
      ) : (
        <Row style={styles.person}>{person}</Row>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  person: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  lines: { rowGap: 2 },
  nameLine: { columnGap: space.sm },
});
