import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ThreeDegrees } from '../../components/auth/ThreeDegrees';
import { AppText, Button, Icon, Row, Screen, Stack, useIsCramped } from '../../components/common';
import { sizes, space } from '../../constants/theme';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';

const SHORT_SCREEN = 700;

export function Welcome(): ReactElement {
  const navigation = useAppNavigation();
  const isShort = useWindowDimensions().height < SHORT_SCREEN;
  const isCramped = useIsCramped();
  const picture = (
    <View style={styles.picture}>
      <ThreeDegrees />
    </View>
  );
  return (
    <Screen
      footer={
        <>
          <Button label={t('auth.welcome.start')} onPress={() => navigation.navigate('PhoneEntry')} />
          <Row gap="sm" justify="center">
            <Icon name="shield-checkmark-outline" size={sizes.iconSmall} color="muted" />
            <AppText variant="small" color="muted">
              {t('auth.welcome.terms')}
            </AppText>
          </Row>
        </>
      }
    >
      <AppText variant="strong" color="peach" center>
        {t('common.appName')}
      </AppText>
      {!isCramped && picture}
      <Stack gap="sm">
        <AppText role="heading" variant={isShort ? 'title' : 'display'} center>
          {t('auth.welcome.headline')}
        </AppText>
        <AppText color="secondary" center>
          {t('auth.welcome.lead')}
        </AppText>
      </Stack>
      {isCramped && picture}
    </Screen>
  );
}

const styles = StyleSheet.create({ picture: { flexGrow: 1, marginHorizontal: -space.lg } });
