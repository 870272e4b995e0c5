import { api, firstNameOf } from '@matchmaking/contract';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, sizes } from '../../constants/theme';
import { useActiveProfile } from '../../hooks/useActiveProfile';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { Avatar, Photo, Screen, Tappable } from '../common';
import { isOwnProfile } from '../profiles/profileRole';

/** The frame of the feed, which greets the member. Their avatar opens their own profile. */
export function HomeScreen(screen: ComponentProps<typeof Screen>): ReactElement {
  const navigation = useAppNavigation();
  const name = useRead(api.me).data?.name ?? '';
  const own = useActiveProfile().query.data?.items.find(isOwnProfile);
  return (
    <Screen
      {...screen}
      title={t('profiles.feed.greeting', { name: firstNameOf(name) })}
      leading={
        own ? (
          <Tappable onPress={() => navigation.navigate('ProfileDetail', { profileId: own.id })}>
            <Photo
              name={name}
              photoId={own.photoId}
              quality="thumb"
              label={t('profiles.feed.myProfile')}
              initialsSize={sizes.iconSmall}
              style={styles.avatar}
            />
          </Tappable>
        ) : (
          <Avatar name={name} size={sizes.target} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  avatar: { width: sizes.target, height: sizes.target, borderRadius: radius.round },
});
