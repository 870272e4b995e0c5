import { api } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes, space, tones } from '../../constants/theme';
import { useActiveProfile } from '../../hooks/useActiveProfile';
import { usePagedRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { actFor } from '../../store/activeProfile';
import { AppText, Button, Icon, PersonRow, SearchField, Sheet, Stack, Tappable } from '../common';
import { describeRole } from './profileRole';

const MOST_WITHOUT_SEARCH = 8;

function ProfileChoices({ onChosen }: { onChosen: () => void }): ReactElement {
  const { profile: active, query } = useActiveProfile();
  const [search, setSearch] = useState('');
  const found = usePagedRead(api.myProfiles, search ? { query: { search } } : null, { keepPrevious: true });
  const all = query.data?.items ?? [];
  const shown = search ? found.items : all;
  return (
    <>
      {all.length > MOST_WITHOUT_SEARCH && (
        <SearchField label={t('common.switcher.search')} onSearch={setSearch} />
      )}
      {search !== '' && shown.length === 0 && !found.isFetching && (
        <AppText color="secondary">{found.error?.message ?? t('common.switcher.noMatch')}</AppText>
      )}
      <Stack role="radiogroup" aria-label={t('common.switcher.title')} gap="sm">
        {shown.map((profile) => {
          const isActive = profile.id === active?.id;
          return (
            <Tappable
              key={profile.id}
              role="radio"
              aria-checked={isActive}
              onPress={() => {
                actFor(profile.id);
                onChosen();
              }}
              style={[styles.choice, isActive && styles.active]}
            >
              <PersonRow
                name={profile.displayName}
                photoId={profile.photoId}
                avatarSize={44}
                caption={describeRole(profile)}
                trailing={isActive && <Icon name="checkmark-circle" color="peach" size={sizes.iconLarge} />}
              />
            </Tappable>
          );
        })}
      </Stack>
    </>
  );
}

export function ProfileSwitcher({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Sheet visible={visible} onClose={onClose} title={t('common.switcher.title')}>
      <ProfileChoices onChosen={onClose} />
      <Button
        variant="secondary"
        icon="add"
        label={t('common.switcher.add')}
        onPress={() => {
          onClose();
          navigation.navigate('ProfileEditor');
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: { padding: space.md, borderRadius: radius.md, borderWidth: 1, borderColor: colors.border },
  active: { borderColor: colors.peach, backgroundColor: tones.peach.tint },
});
