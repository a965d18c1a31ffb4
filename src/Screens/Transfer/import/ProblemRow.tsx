import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Problem} from '@farestub/core/import';
import {Icon, Text} from '../../../Components';
import {SPACE} from '../../../constant';

const SEVERITY_ICONS = {
  error: {name: 'alert-circle-outline', color: 'danger'},
  warning: {name: 'alert-outline', color: 'warning'},
} as const;

export const ProblemRow = ({
  code,
  severity,
  message,
  details,
  row,
}: Problem): ReactNode => {
  const {t} = useTranslation();
  // A missing column is named by the importer. Other values are quoted from the file.
  const values =
    code === 'columnMissing'
      ? {
          column: t(`importRoutes.columns.${details.column}`, {
            defaultValue: String(details.column),
          }),
        }
      : details;
  return (
    <View accessible style={styles.row}>
      <Icon {...SEVERITY_ICONS[severity]} size={20} />
      <View style={styles.text}>
        <Text
          variant="label"
          weight="bold"
          color={SEVERITY_ICONS[severity].color}>
          {row !== null && `${t('importRoutes.row', {row})} · `}
          {t(`importRoutes.severities.${severity}`)}
        </Text>
        <Text variant="label" weight="regular">
          {t(`importRoutes.problems.${code}`, {
            defaultValue: '',
            replace: values,
          }) || message}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACE.gap, paddingVertical: SPACE.gap},
  text: {flex: 1, gap: 2},
});
