import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, largestScale, space } from '../../constants/theme';
import { t } from '../../i18n';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { useIsCramped } from './useIsCramped';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Drawn before the title, such as an avatar. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Replaces what the back button does, and shows the button on a first screen too. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  leading,
  actions,
  onBack,
  isTab,
}: ScreenHeaderProps & { isTab: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const isCramped = useIsCramped();
  const { key } = useRoute();
  const isFirst = useNavigationState((state) => state.routes[0]?.key === key);
  const back = onBack ?? (isTab || isFirst ? undefined : navigation.goBack);
  if (!title && !back && !actions) return null;
  return (
    <Row style={[styles.header, Boolean(title) && styles.ruled]}>
      {back && <IconButton icon="chevron-back" label={t('common.back')} onPress={back} />}
      {isCramped ? null : leading}
      <Stack grow gap="none">
        {title ? (
          <AppText
            role="heading"
            variant={isTab && !leading && !isCramped ? 'title' : 'heading'}
            color="peach"
            numberOfLines={2}
            maxFontSizeMultiplier={largestScale.bar}
          >
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText
            variant="caption"
            color="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={largestScale.bar}
          >
            {subtitle}
          </AppText>
        ) : null}
      </Stack>
      {actions ? <Row gap="sm">{actions}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: space.lg, paddingVertical: space.sm },
  ruled: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.peachHairline },
});
