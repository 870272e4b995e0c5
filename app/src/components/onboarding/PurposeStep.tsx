import {
  api,
  relation as relations,
  type AccountChanges,
  type MyProfile,
  type Relation,
} from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { useActiveProfile } from '../../hooks/useActiveProfile';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { usePurpose } from '../../store/onboarding';
import { Button, ChoiceChips, EmptyState, RadioCards, Screen, Sheet } from '../common';
import { isOwnProfile } from '../profiles/profileRole';
import { StepHeader, StepScreen } from './StepScreen';

const PURPOSES = [
  { value: 'self', icon: 'heart-outline' },
  { value: 'other', icon: 'people-outline' },
  { value: 'broker', icon: 'ribbon-outline' },
  { value: 'connector', icon: 'git-network-outline' },
] as const;

const OTHER_RELATIONS = relations.exclude(['self']).options;

function Ready({ profile, footer }: { profile: MyProfile; footer: ReactElement }): ReactElement {
  const shown = profile.state === 'published' ? 'published' : 'saved';
  const whose = t(isOwnProfile(profile) ? 'common.role.self' : 'onboarding.ready.theirs', {
    name: profile.displayName,
  });
  return (
    <Screen pinned={<StepHeader step="purpose" />} footer={footer}>
      <EmptyState
        icon="checkmark"
        tone="success"
        title={t('onboarding.ready.title')}
        message={t(`onboarding.ready.${profile.consent === 'waiting' ? 'waiting' : shown}`, { whose })}
      />
    </Screen>
  );
}

/** Offers a first profile, unless the member has just made or claimed one. */
export function PurposeStep(): ReactElement {
  const navigation = useAppNavigation();
  const { profile } = useActiveProfile();
  const [purpose, setPurpose] = useState<(typeof PURPOSES)[number]['value']>();
  const [isAskingRelation, setAskingRelation] = useState(false);
  const save = useWrite(api.updateMe);
  const finish = (changes?: AccountChanges): void => void save.run({ body: { ...changes, onboarded: true } });

  const openEditor = (relation: Relation): void => {
    setAskingRelation(false);
    navigation.navigate('ProfileEditor', { relation });
  };
  const submit = (): void => {
    usePurpose.setState({ onlyConnects: purpose === 'connector' });
    if (purpose === 'self') openEditor('self');
    else if (purpose === 'other') setAskingRelation(true);
    else finish({ brokerMode: purpose === 'broker' });
  };

  if (profile) {
    const open = <Button label={t('onboarding.ready.open')} loading={save.isPending} onPress={finish} />;
    return <Ready profile={profile} footer={open} />;
  }
  return (
    <StepScreen
      step="purpose"
      footer={
        <>
          <Button
            label={t('common.continue')}
            disabled={!purpose}
            loading={save.isPending}
            onPress={submit}
          />
          <Button variant="quiet" label={t('onboarding.purpose.skip')} onPress={finish} />
        </>
      }
    >
      <RadioCards
        hideLabel
        label={t('onboarding.purpose.title')}
        options={PURPOSES.map((option) => ({
          ...option,
          label: t(`onboarding.purpose.${option.value}`),
          caption: t(`onboarding.purpose.${option.value}Caption`),
        }))}
        value={purpose}
        onChange={setPurpose}
      />
      <Sheet
        visible={isAskingRelation}
        onClose={() => setAskingRelation(false)}
        title={t('onboarding.purpose.relation')}
      >
        <ChoiceChips
          hideLabel
          label={t('onboarding.purpose.relation')}
          options={OTHER_RELATIONS.map((value) => ({
            value,
            label: t(`onboarding.purpose.relations.${value}`),
          }))}
          value={null}
          onChange={openEditor}
        />
      </Sheet>
    </StepScreen>
  );
}
