import { PLEDGE_VERSION } from '@matchmaking/contract';
import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import {
  AppText,
  BirthDateField,
  Button,
  Checkbox,
  Field,
  Notice,
  Row,
  Screen,
  Stack,
  TextField,
} from '../../components/common';
import { space } from '../../constants/theme';
import { useSignUp } from '../../hooks/useSignUp';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';

function Agreement(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Stack gap="none">
      <AppText variant="small" color="muted">
        {t('auth.ageGate.agreement')}
      </AppText>
      <Row wrap gap="none" style={{ marginLeft: -space.lg }}>
        <Button
          variant="quiet"
          compact
          label={t('auth.ageGate.terms')}
          onPress={() => navigation.navigate('Terms')}
        />
        <Button
          variant="quiet"
          compact
          label={t('settings.privacyNotice.title')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
      </Row>
    </Stack>
  );
}

export function AgeGate(): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const { values, field, failure, isPending, submit, leave } = useSignUp((faulty) => {
    if (faulty === 'name' || faulty === 'birthDate') scroll.current?.scrollTo({ y: 0 });
    else if (faulty) scroll.current?.scrollToEnd();
  });
  const name = field('name');
  const birthDate = field('birthDate');
  const pledge = field('pledgeVersion');
  const referral = field('referralCode');
  return (
    <Screen
      title={t('auth.ageGate.title')}
      onBack={leave}
      scrollRef={scroll}
      footer={
        <>
          <Notice tone="error" message={failure} />
          <Button label={t('auth.ageGate.create')} loading={isPending} onPress={submit} />
        </>
      }
    >
      <AppText color="secondary">{t('auth.ageGate.lead')}</AppText>
      <TextField
        label={t('auth.ageGate.name')}
        hint={t('auth.ageGate.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        value={values.name}
        onChangeText={name.set}
        error={name.error}
      />
      <BirthDateField
        label={t('auth.ageGate.birthDate')}
        hint={t('auth.ageGate.birthDateHint')}
        value={values.birthDate}
        onChange={birthDate.set}
        error={birthDate.error}
      />
      <Agreement />
      <Field label={t('auth.ageGate.pledgeTitle')}>
        <Checkbox
          label={t('auth.ageGate.pledge')}
          checked={values.pledgeVersion !== undefined}
          onChange={(checked) => pledge.set(checked ? PLEDGE_VERSION : undefined)}
          error={pledge.error}
        />
      </Field>
      <TextField
        label={t('auth.ageGate.referralCode')}
        hint={t('auth.ageGate.referralHint')}
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        value={values.referralCode}
        onChangeText={referral.set}
        error={referral.error}
      />
    </Screen>
  );
}
