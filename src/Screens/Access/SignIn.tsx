// SKELETON: its owner replaces this file.
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../Components';

export const SignIn = (): ReactNode => {
  const {t} = useTranslation();
  return <Screen title={t('common.appName')} />;
};
