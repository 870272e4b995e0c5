import {
  birthDateFault,
  isAdult,
  LIMITS,
  missingToPublish,
  profileFields,
  USUALLY_SOUGHT,
  type DelegateRole,
  type Gender,
  type ManagedProfile,
  type MaritalStatus,
  type ProfileFields,
  type Relation,
  type Seeking,
} from '@matchmaking/contract';
import { t } from '../../i18n';
import type { ChosenNumber } from '../contacts/NumberChooser';
import { heightFromCm, readHeight, type TypedHeight } from '../profiles/height';

/** The form as typed. Its keys are the server's, so that a refusal finds its field. */
export interface EditorValues extends Omit<ProfileFields, 'relation' | 'gender' | 'seeking' | 'heightCm'> {
  relation: Relation | null;
  gender: Gender | null;
  seeking: Seeking | null;
  maritalStatus: MaritalStatus | null;
  heightCm: TypedHeight;
  /** Hashed only when it is sent. */
  subjectHash: ChosenNumber | null;
  subjectAgreed: boolean;
  role: DelegateRole;
  visibleDegree: number;
}

export type FieldName = keyof EditorValues;
export type Faults = Partial<Record<FieldName, string>>;

const BLANK: EditorValues = {
  relation: null,
  displayName: '',
  gender: null,
  birthDate: '',
  seeking: null,
  maritalStatus: null,
  city: '',
  religion: '',
  community: '',
  motherTongue: '',
  education: '',
  occupation: '',
  heightCm: heightFromCm('', 'imperial'),
  about: '',
  subjectHash: null,
  subjectAgreed: false,
  role: 'helper',
  visibleDegree: LIMITS.maxDegree,
};

const GENDER_OF: Partial<Record<Relation, Gender>> = { son: 'male', daughter: 'female' };

export function isFieldName(name: string | undefined): name is FieldName {
  return name !== undefined && name in BLANK;
}

/** What was typed, over what follows from whom the profile is for. */
export function valuesOfNew(typed: Partial<EditorValues>, ownName: string): EditorValues {
  const { relation = null } = typed;
  const gender = typed.gender ?? (relation && GENDER_OF[relation]) ?? null;
  const displayName = relation === 'self' ? ownName : '';
  return { ...BLANK, displayName, gender, seeking: gender && USUALLY_SOUGHT[gender], ...typed };
}

/** What was typed, over what is saved. As on the server, the usual `seeking` follows a change of gender. */
export function valuesOfSaved(typed: Partial<EditorValues>, saved: ManagedProfile): EditorValues {
  const seeksUsual = saved.seeking === USUALLY_SOUGHT[saved.gender];
  return {
    ...BLANK,
    ...saved,
    role: BLANK.role,
    birthDate: saved.birthDate ?? '',
    heightCm: heightFromCm(String(saved.heightCm ?? ''), 'imperial'),
    seeking: seeksUsual ? USUALLY_SOUGHT[typed.gender ?? saved.gender] : saved.seeking,
    ...typed,
  };
}

/** A saved profile as the start of another for the same person, whose number is asked for again. */
export function valuesToCopy(saved: ManagedProfile): Partial<EditorValues> {
  const values = Object.entries(valuesOfSaved({}, saved)).filter(([name]) => isFieldName(name));
  return { ...Object.fromEntries(values), role: saved.actsAsBroker ? 'broker' : 'helper' };
}

interface Occasion {
  isNew: boolean;
  isPublic: boolean;
  /** False for one's own profile, and for a helper. */
  setsBirthDate: boolean;
  today: string;
}

function subjectFaults(values: EditorValues, { isNew, today }: Occasion): Faults {
  const { birthDate } = values;
  const underage = birthDate && !isAdult(birthDate, today);
  const adultsOnly = t('profiles.profileEditor.adultsOnly', { age: LIMITS.adultAge });
  const dateFault = birthDate && (birthDateFault(birthDate, today) ?? (underage && adultsOnly));
  return {
    ...(dateFault && { birthDate: dateFault }),
    ...(isNew && !values.subjectHash && { subjectHash: t('profiles.profileEditor.numberNeeded') }),
    ...(isNew && !values.subjectAgreed && { subjectAgreed: t('profiles.profileEditor.agreementNeeded') }),
  };
}

export type CheckedFields = Omit<ProfileFields, 'birthDate' | 'seeking'> & Partial<ProfileFields>;

/** The fields as the server takes them, or every fault at once. */
export function checkValues(
  values: EditorValues,
  occasion: Occasion,
): { fields?: CheckedFields; faults: Faults } {
  const height = readHeight(values.heightCm);
  const typed = {
    ...values,
    heightCm: height.cm,
    seeking: values.seeking ?? undefined,
    birthDate: occasion.setsBirthDate ? values.birthDate : undefined,
  };
  const { data, error } = profileFields.partial({ birthDate: true, seeking: true }).safeParse(typed);
  const missing = occasion.isPublic ? missingToPublish(data ?? typed) : [];
  const faults: Faults = {
    ...Object.fromEntries(missing.map(({ field, message }) => [field, message])),
    ...Object.fromEntries((error?.issues ?? []).map(({ path, message }) => [path[0], message]).reverse()),
    ...(height.fault && { heightCm: height.fault }),
    ...(occasion.setsBirthDate && subjectFaults(values, occasion)),
  };
  return { fields: Object.keys(faults).length === 0 ? data : undefined, faults };
}
