import { dateInIndia, type ManagedProfile, type Me, type Relation } from '@matchmaking/contract';
import { changeFields, useProfileDraft, type ProfileDraft } from '../../store/profileDrafts';
import { checkValues, valuesOfNew, valuesOfSaved, type EditorValues, type FieldName } from './editorValues';
import { useFaults, type FormFaults } from './useFaults';

export interface EditorSubject {
  me: Me;
  draftKey: string;
  /** Absent while the profile is yet to be created. */
  saved?: ManagedProfile;
  /** Whom a new profile is for, until the member chooses otherwise. */
  relation?: Relation;
  /** False once the member has a profile of their own. */
  offersSelf: boolean;
}

export interface ProfileFormState extends EditorSubject, FormFaults {
  values: EditorValues;
  draft: ProfileDraft | undefined;
  setsBirthDate: boolean;
  set: <Name extends FieldName>(name: Name) => (value: EditorValues[Name]) => void;
  /** The parsed fields, or undefined after showing their faults. */
  check: (isPublic: boolean) => ReturnType<typeof checkValues>['fields'];
}

/** The form's values live in the device's drafts, so every keystroke outlasts the screen and the app. */
export function useProfileForm(subject: EditorSubject): ProfileFormState {
  const { me, draftKey, saved, relation = null } = subject;
  const draft = useProfileDraft(draftKey);
  const faults = useFaults();
  const values = saved
    ? valuesOfSaved(draft?.fields ?? {}, saved)
    : valuesOfNew({ relation, ...draft?.fields }, me.name);
  const setsBirthDate = values.relation !== 'self' && (!saved || saved.role === 'holder');
  return {
    ...subject,
    ...faults,
    values,
    draft,
    setsBirthDate,
    set: (name) => (value) => {
      changeFields(draftKey, { ...(!saved && { relation: values.relation }), [name]: value });
      faults.clear(name);
    },
    check: (isPublic) => {
      const today = dateInIndia(new Date());
      const checked = checkValues(values, { isNew: !saved, isPublic, setsBirthDate, today });
      faults.show(checked.faults);
      return checked.fields;
    },
  };
}
