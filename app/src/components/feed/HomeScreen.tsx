import { api, firstNameOf } from '@matchmaking/contract';
import type { ComponentProps, ReactElement } from 'react';
import { sizes } from '../../constants/theme';
import { useActiveProfile } from '../../hooks/useActiveProfile';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { Avatar, Screen, Tappable } from '../common';
import { isOwnProfile } from '../profiles/profileRole';

/** The frame of the feed, which greets the member. Their avatar opens their own profile. */
export function HomeScreen(screen: ComponentProps<typeof Screen>): ReactElement {
  const navigation = useAppNavigation();
  const name = useRead(api.me).data?.name ?? '';
  const own = useActiveProfile().query.data?.items.find(isOwnProfile);
  const avatar = <Avatar name={name} photoId={own?.photoId} size={sizes.target} />;
  return (
    <Screen
      {...screen}
      title={t('profiles.feed.greeting', { name: firstNameOf(name) })}
      leading={
        own ? (
          <Tappable
            aria-label={t('profiles.feed.myProfile')}
            onPress={() => navigation.navigate('ProfileDetail', { profileId: own.id })}
          >
            {avatar}
          </Tappable>
        ) : (
          avatar
        )
      }
    />
  );
}
