import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../Components';
import {useAppNavigation} from '../../hooks';

export const NoTrip = ({message}: {message?: string}): ReactNode => {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  return (
    <EmptyState
      icon="bus-stop"
      title={t('reports.noTrip')}
      message={message}
      action={{
        label: t('reports.startTrip'),
        icon: 'play',
        onPress: () => navigate('RoutePicker'),
      }}
    />
  );
};
