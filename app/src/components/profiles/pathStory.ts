import type { Degree, Person } from '@matchmaking/contract';
import { t } from '../../i18n';

const MOST_DRAWN_CONNECTORS = 3;

export interface PathFacts {
  degree: Degree;
  /** Under the names that the viewer knows them by. */
  connectors: Person[];
  connectorCount: number;
  /** The member at the far end: the subject, or whoever manages the profile. */
  name: string;
}

export interface PathStop {
  kind: 'you' | 'named' | 'more' | 'unnamed' | 'manager' | 'subject';
  label: string;
  name?: string;
  photoId?: string | null;
}

function connectorStops({ connectors, connectorCount }: PathFacts): PathStop[] {
  if (connectors.length === 0) return [{ kind: 'unnamed', label: t('profiles.path.someone') }];
  const room = connectorCount > MOST_DRAWN_CONNECTORS ? MOST_DRAWN_CONNECTORS - 1 : MOST_DRAWN_CONNECTORS;
  const named = connectors.slice(0, room).map(({ name }): PathStop => ({ kind: 'named', label: name, name }));
  const count = connectorCount - named.length;
  return count > 0 ? [...named, { kind: 'more', label: t('profiles.path.more', { count }) }] : named;
}

/** The people between the two ends, one list for each step. */
export function stopsBetween(path: PathFacts): PathStop[][] {
  const stranger: PathStop = { kind: 'unnamed', label: t('profiles.path.theirContact') };
  return [connectorStops(path), [stranger]].slice(0, path.degree - 1);
}

function listOf({ connectors, connectorCount }: PathFacts): string {
  const names = connectors.map(({ name }) => name);
  const count = connectorCount - names.length;
  const last = (count > 0 ? t('profiles.path.more', { count }) : names.pop()) ?? '';
  return names.length > 0 ? t('profiles.path.and', { first: names.join(', '), last }) : last;
}

/** The same path as a sentence, for large text and screen readers. */
export function tellPath(path: PathFacts): string {
  const { degree, name } = path;
  if (degree === 1) return t('profiles.path.direct', { name });
  if (path.connectors.length === 0) {
    return t(degree === 2 ? 'profiles.path.secondUnnamed' : 'profiles.path.thirdUnnamed', { name });
  }
  const words = { name, connectors: listOf(path) };
  if (degree === 2) return t('profiles.path.second', words);
  return t('profiles.path.third', { ...words, count: path.connectorCount });
}
