import { api, firstNameOf, type Connection, type Person } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import { useActiveProfile } from '../../hooks/useActiveProfile';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { useSavedNames } from '../../store/savedNames';
import { AppText, Card, Chip, Row, Stack } from '../common';
import { PathDrawing } from './PathDrawing';
import { stopsBetween, tellPath, type PathStop } from './pathStory';
import { isOwnProfile } from './profileRole';

interface ConnectionPathProps {
  connection: Connection;
  name: string;
  photoId?: string | null;
  /** The member whom the path really reaches, when the profile is not their own. */
  managedBy?: Person | null;
}

/** How the signed-in member reaches someone, drawn and in words. Nothing beyond three degrees. */
export function ConnectionPath({
  connection,
  name,
  photoId,
  managedBy,
}: ConnectionPathProps): ReactElement | null {
  const savedNames = useSavedNames();
  const me = useRead(api.me).data;
  const ownProfile = useActiveProfile().query.data?.items.find(isOwnProfile);
  const { degree, connectorCount } = connection;
  if (degree === null) return null;

  const connectors = connection.connectors.map((person) => ({
    ...person,
    name: savedNames[person.userId] ?? person.name,
  }));
  const manager = managedBy ? (savedNames[managedBy.userId] ?? firstNameOf(managedBy.name)) : undefined;
  const firstName = firstNameOf(name);
  const path = { degree, connectors, connectorCount, name: manager ?? firstName };
  const you: PathStop = {
    kind: 'you',
    label: t('profiles.path.you'),
    name: me?.name,
    photoId: ownProfile?.photoId,
  };
  const subject: PathStop = { kind: 'subject', label: firstName, name, photoId };
  const farEnd: PathStop = manager ? { kind: 'manager', label: manager, name: manager } : subject;

  return (
    <Card style={styles.card}>
      <Row wrap gap="sm" justify="space-between">
        <AppText role="heading" aria-level={2} variant="strong" color="peach">
          {t('profiles.path.title')}
        </AppText>
        <Chip label={t(`common.degree.${degree}`)} />
      </Row>
      <View style={styles.drawing}>
        <PathDrawing
          steps={[[you], ...stopsBetween(path), [farEnd]]}
          dependant={manager ? subject : undefined}
        />
      </View>
      <Stack gap="xs">
        <AppText>
          {tellPath(path)}
          {manager ? ` ${t('profiles.path.manages', { manager, name: firstName })}` : ''}
        </AppText>
        {degree > 1 && (
          <AppText variant="small" color="muted">
            {t(connectors.length > 0 ? 'profiles.path.ask' : 'profiles.path.private')}
          </AppText>
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: colors.peachHairline },
  drawing: { marginHorizontal: -space.md, marginTop: space.xs, marginBottom: -space.md },
});
