import { t } from '@fleet-tyres/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER, RADIUS, SHADOW } from '../../theme';
import { Button } from '../controls/Button';
import { Pinned } from '../controls/Text';

export function ReportButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Pinned>
      <Button
        icon="warning"
        label={t('app.defects.report')}
        onPress={() => navigation.navigate('DefectForm', {})}
        style={styles.floating}
      />
    </Pinned>
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    paddingHorizontal: 20,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOW.floating,
  },
});
