import { LIMITS } from '@matchmaking/contract';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../constants/theme';
import { t } from '../../i18n';
import { choosePhotos } from '../../services/photos/choosePhotos';
import { arrangedIds, NO_PHOTO_CHANGES } from '../../services/photos/photoChanges';
import { dropPhotoFile } from '../../services/photos/photoFiles';
import { changePhotos } from '../../store/profileDrafts';
import { AppText, Icon, Notice, Section, SettingsGroup, SettingsRow, Sheet, Tappable } from '../common';
import type { FormPartProps } from './FormField';
import { PhotoTile, tileStyles } from './PhotoTile';

interface PhotoMenuProps {
  place: number;
  isLast: boolean;
  onMove: (place: number) => void;
  onRemove: () => void;
}

function PhotoMenu({ place, isLast, onMove, onRemove }: PhotoMenuProps): ReactElement {
  return (
    <SettingsGroup>
      {place > 0 && (
        <SettingsRow icon="star-outline" title={t('profiles.photos.makeMain')} onPress={() => onMove(0)} />
      )}
      {place > 1 && (
        <SettingsRow
          icon="arrow-back"
          title={t('profiles.photos.earlier')}
          onPress={() => onMove(place - 1)}
        />
      )}
      {!isLast && (
        <SettingsRow
          icon="arrow-forward"
          title={t('profiles.photos.later')}
          onPress={() => onMove(place + 1)}
        />
      )}
      <SettingsRow icon="trash-outline" danger title={t('profiles.photos.remove')} onPress={onRemove} />
    </SettingsGroup>
  );
}

/** Photos are part of the form: nothing is uploaded, moved or deleted until it is saved. */
export function PhotoFields({ form: { draftKey, draft, saved } }: FormPartProps): ReactElement {
  const changes = draft?.photos ?? NO_PHOTO_CHANGES;
  const ids = arrangedIds(saved?.photoIds ?? [], changes);
  const fileOf = (id: string): string | undefined => changes.added.find((photo) => photo.id === id)?.file;
  const [isChoosing, setChoosing] = useState(false);
  const [faults, setFaults] = useState<string[]>([]);
  const [menu, setMenu] = useState({ place: 0, isOpen: false });
  const closeMenu = (): void => setMenu({ ...menu, isOpen: false });

  const add = async (): Promise<void> => {
    setChoosing(true);
    const chosen = await choosePhotos(LIMITS.photos - ids.length);
    const photos = chosen.files.map((file) => ({ id: randomUUID(), file }));
    if (photos.length > 0) changePhotos(draftKey, ({ added }) => ({ added: [...added, ...photos] }));
    setFaults(chosen.faults);
    setChoosing(false);
  };
  const move = (to: number): void => {
    const order = [...ids];
    order.splice(to, 0, ...order.splice(menu.place, 1));
    changePhotos(draftKey, () => ({ order }));
    closeMenu();
  };
  const remove = (): void => {
    const id = ids[menu.place] ?? '';
    const file = fileOf(id);
    if (file) void dropPhotoFile(file);
    changePhotos(draftKey, ({ added, removed }) =>
      file ? { added: added.filter((photo) => photo.id !== id) } : { removed: [...removed, id] },
    );
    closeMenu();
  };

  return (
    <Section
      title={t('profiles.photos.title')}
      caption={t('profiles.photos.caption', { most: LIMITS.photos })}
    >
      <View style={styles.grid}>
        {ids.map((id, place) => (
          <View key={id} style={styles.cell}>
            <PhotoTile
              id={id}
              file={fileOf(id)}
              position={place + 1}
              hasFailed={Boolean(changes.fault && fileOf(id))}
              onPress={() => setMenu({ place, isOpen: true })}
            />
          </View>
        ))}
        {ids.length < LIMITS.photos && (
          <View style={ids.length > 0 ? styles.cell : styles.wideCell}>
            <Tappable disabled={isChoosing} onPress={add} style={[tileStyles.tile, styles.add]}>
              {isChoosing ? (
                <ActivityIndicator aria-hidden color={colors.peach} />
              ) : (
                <Icon name="camera-outline" color="peach" size={sizes.iconLarge} />
              )}
              <AppText variant="label" color="peach" center>
                {t('profiles.photos.add')}
              </AppText>
            </Tappable>
          </View>
        )}
      </View>
      <Notice tone="error" message={faults.join('\n')} />
      <Sheet
        visible={menu.isOpen}
        onClose={closeMenu}
        title={t('profiles.photos.sheetTitle', { position: menu.place + 1 })}
      >
        <PhotoMenu
          place={menu.place}
          isLast={menu.place === ids.length - 1}
          onMove={move}
          onRemove={remove}
        />
      </Sheet>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.33%', aspectRatio: 1, padding: space.xs },
  wideCell: { width: '100%', aspectRatio: 3, padding: space.xs },
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
});
