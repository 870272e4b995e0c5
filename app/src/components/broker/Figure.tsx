import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { AppText, Card, Icon, Row, useIsCramped, type IconName } from '../common';

interface FigureProps {
  icon: IconName;
  value: number | string;
  label: string;
  onPress?: () => void;
}

/** A tile for a wrapping row, two to a line. */
export function Figure({ icon, value, label, onPress }: FigureProps): ReactElement {
  const isCramped = useIsCramped();
  return (
    <Card onPress={onPress} style={[styles.tile, isCramped && styles.wholeLine]}>
      <Row gap="sm" justify="space-between">
        <AppText variant="title">{value.toLocaleString('en-IN')}</AppText>
        <Icon name={icon} tone="teal" />
      </Row>
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', gap: 0, paddingVertical: space.md },
  wholeLine: { flexBasis: '100%' },
});
