import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { useCountryQuestion } from '../../hooks/useCountryQuestion';
import { t } from '../../i18n';
import {
  askForAccess,
  canRead,
  hasAddressBook,
  pickFromAddressBook,
} from '../../services/contacts/addressBook';
import { useDeviceContacts } from '../../store/contacts';
import { confirm, toast } from '../../store/overlays';
import { AppText, Button, SearchField, SettingsGroup, SettingsRow, Sheet } from '../common';
import { matchesSearch } from './nameSearch';
import { spacedNumber } from './spacedNumber';

export interface ChosenNumber {
  /** In E.164. */
  phone: string;
  name?: string;
}

const MOST_SHOWN = 20;
const FEWEST_TO_SEARCH = 7;

async function offerSettings(): Promise<void> {
  const question = {
    title: t('network.blocked.title'),
    message: t('network.chooser.blocked'),
    confirmLabel: t('network.blocked.open'),
  };
  if (await confirm(question)) await Linking.openSettings();
}

/** The mobile numbers of the one contact that the member picks. */
async function pickOnPhone(askCountry?: () => Promise<void>): Promise<ChosenNumber[]> {
  const access = await askForAccess();
  if (access === 'blocked') await offerSettings();
  if (!canRead(access)) return [];
  await askCountry?.();
  const entry = await pickFromAddressBook(useDeviceContacts.getState().country);
  if (entry?.phones.length === 0) toast(t('network.chooser.noMobile'), 'warning');
  return entry?.phones.map((phone) => ({ phone, name: entry.name || undefined })) ?? [];
}

function Choices({
  options,
  onPick,
}: {
  options: ChosenNumber[];
  onPick: (chosen: ChosenNumber) => void;
}): ReactElement {
  const [search, setSearch] = useState('');
  const matches = options.filter(({ phone, name = '' }) => matchesSearch(search, name, phone));
  return (
    <>
      {options.length >= FEWEST_TO_SEARCH && (
        <SearchField label={t('network.chooser.search')} onSearch={setSearch} />
      )}
      {matches.length > 0 && (
        <SettingsGroup>
          {matches.slice(0, MOST_SHOWN).map((option) => (
            <SettingsRow
              key={option.phone}
              title={option.name ?? spacedNumber(option.phone)}
              caption={option.name && spacedNumber(option.phone)}
              onPress={() => onPick(option)}
            />
          ))}
        </SettingsGroup>
      )}
      {(matches.length === 0 || matches.length > MOST_SHOWN) && (
        <AppText variant="small" color="muted" center>
          {t(matches.length === 0 ? 'network.chooser.noMatch' : 'network.chooser.narrow')}
        </AppText>
      )}
    </>
  );
}

/** Offers the phone's own picker, or in a browser the numbers that were pasted or imported there. */
export function ContactPicker({ onPick }: { onPick: (chosen: ChosenNumber) => void }): ReactElement | null {
  const added = useDeviceContacts((contacts) => contacts.added);
  const askCountry = useCountryQuestion();
  const [options, setOptions] = useState<ChosenNumber[]>([]);
  const [isOpen, setOpen] = useState(false);
  if (!hasAddressBook && Object.keys(added).length === 0) return null;

  const offer = (numbers: ChosenNumber[]): void => {
    setOptions(numbers);
    setOpen(true);
  };
  const offerAdded = (): void =>
    offer(
      Object.entries(added)
        .sort(([, a], [, b]) => Number(!a) - Number(!b) || a.localeCompare(b))
        .map(([phone, name]) => ({ phone, name: name || undefined })),
    );
  const openPhonePicker = (): void =>
    void pickOnPhone(askCountry).then(
      (numbers) => (numbers.length > 1 ? offer(numbers) : numbers.forEach((number) => onPick(number))),
      () => toast(t('network.chooser.failed'), 'error'),
    );

  return (
    <>
      <Button
        variant="secondary"
        compact
        icon="people-outline"
        label={t('network.chooser.pick')}
        onPress={hasAddressBook ? openPhonePicker : offerAdded}
      />
      <Sheet visible={isOpen} onClose={() => setOpen(false)} title={t('network.chooser.title')}>
        <Choices
          options={options}
          onPick={(chosen) => {
            setOpen(false);
            onPick(chosen);
          }}
        />
      </Sheet>
    </>
  );
}
