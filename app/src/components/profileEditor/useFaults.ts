import { useState } from 'react';
import type { ScrollView, View } from 'react-native';
import type { Faults, FieldName } from './editorValues';

export interface FormFaults {
  faults: Faults;
  /** Puts each fault beside its field, and scrolls to the first. */
  show: (faults: Faults) => void;
  clear: (name: FieldName) => void;
  /** The refs of the form's scroll view, of all that it scrolls, and of each field. */
  attachScroll: (view: ScrollView | null) => void;
  attachContent: (view: View | null) => void;
  attachField: (name: FieldName) => (view: View | null) => void;
}

export function useFaults(): FormFaults {
  const [faults, setFaults] = useState<Faults>({});
  const [scroll, attachScroll] = useState<ScrollView | null>(null);
  const [content, attachContent] = useState<View | null>(null);
  const [fields] = useState(() => new Map<string, View | null>());

  const topOf = (name: string): Promise<number> =>
    new Promise((resolve) => {
      const field = fields.get(name);
      if (field && content) field.measureLayout(content, (_left, top) => resolve(top));
      else resolve(Infinity);
    });

  return {
    faults,
    attachScroll,
    attachContent,
    attachField: (name) => (view) => void fields.set(name, view),
    clear: (name) => setFaults((before) => ({ ...before, [name]: undefined })),
    show: (found) => {
      setFaults(found);
      void Promise.all(Object.keys(found).map(topOf)).then((tops) => {
        const y = Math.min(...tops);
        if (y < Infinity) scroll?.scrollTo({ y });
      });
    },
  };
}
