import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, largestScale, radius, space, tones } from '../../constants/theme';
import { useActiveProfile } from '../../hooks/useActiveProfile';
import { t } from '../../i18n';
import { AppText, Avatar, Stack, Tappable, useIsCramped } from '../common';
import { describeRole, isOwnProfile } from './profileRole';
import { ProfileSwitcher } from './ProfileSwitcher';

const BAR_TEXT = { maxFontSizeMultiplier: largestScale.bar };

/** Says whom the member is acting for, in peach when it is someone else, and opens the switcher. */
export function ActingForStrip(): ReactElement | null {
  const { profile } = useActiveProfile();
  const [isSwitching, setSwitching] = useState(false);
  const isCramped = useIsCramped();
  if (!profile) return null;
  const isOwn = isOwnProfile(profile);
  const title = isOwn
    ? t('common.actingFor.yourself')
    : t('common.actingFor.other', { name: profile.displayName });
  return (
    <>
      <Tappable onPress={() => setSwitching(true)} style={[styles.strip, !isOwn && styles.forAnother]}>
        {!isCramped && <Avatar name={profile.displayName} photoId={profile.photoId} size={isOwn ? 28 : 36} />}
        <Stack grow gap="none">
          <AppText variant="label" color={isOwn ? 'text' : 'peach'} numberOfLines={2} {...BAR_TEXT}>
            {title}
          </AppText>
          {!isOwn && !isCramped && (
            <AppText variant="caption" color="secondary" numberOfLines={1} {...BAR_TEXT}>
              {describeRole(profile)}
            </AppText>
          )}
        </Stack>
        <AppText variant="label" tone="teal" {...BAR_TEXT}>
          {t('common.actingFor.switch')}
        </AppText>
      </Tappable>
      <ProfileSwitcher visible={isSwitching} onClose={() => setSwitching(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  forAnother: { borderColor: colors.peachHairline, backgroundColor: tones.peach.tint },
});
