import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Staff} from '@farestub/core/model';
import {
  Field,
  SegmentedTabs,
  Select,
  SettingsGroup,
  SettingsRow,
  Sheet,
} from '../../Components';
import {
  useAction,
  useAppDispatch,
  useAppNavigation,
  useAppSelector,
  useConfirm,
  useServices,
} from '../../hooks';
import {LANGUAGES} from '../../i18n/languages';
import {preferencesChanged} from '../../redux/preferencesSlice';

const THEMES = ['system', 'light', 'dark'] as const;
const PHONE_LANGUAGE = 'system';

interface Props {
  staff: Staff;
  visible: boolean;
  onClose(): void;
}

export const AccountSheet = ({staff, visible, onClose}: Props): ReactNode => {
  const {t} = useTranslation();
  const {session} = useServices();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const {theme, language} = useAppSelector(state => state.preferences);
  const operator = useAppSelector(state => state.catalog.operator);
  const tripOpen = useAppSelector(state => state.ledger.open !== null);
  const mode = staff.operatorId === null ? 'standalone' : 'linked';

  const signOut = useAction(async () => {
    const agreed = await confirm({
      icon: 'logout',
      title: t('account.signOutTitle'),
      message: t(`account.signOutMessage.${mode}`),
      confirmLabel: t('account.signOut'),
    });
    if (agreed) {
      await session.signOut();
    }
  });

  return (
    <Sheet
      visible={visible}
      title={staff.name}
      subtitle={`${t(`account.roles.${staff.role}`)} · ${operator?.name ?? t(`modes.${mode}`)}`}
      onClose={onClose}>
      <Select
        label={t('account.language')}
        options={[
          {value: PHONE_LANGUAGE, label: t('account.phoneLanguage')},
          ...LANGUAGES.map(({code, name}) => ({value: code, label: name})),
        ]}
        value={language ?? PHONE_LANGUAGE}
        onChange={code =>
          dispatch(
            preferencesChanged({
              language: code === PHONE_LANGUAGE ? null : code,
            }),
          )
        }
      />
      <Field label={t('account.theme')}>
        <SegmentedTabs
          kind="choice"
          label={t('account.theme')}
          options={THEMES.map(value => ({
            value,
            label: t(`account.themes.${value}`),
          }))}
          value={theme}
          onChange={choice => dispatch(preferencesChanged({theme: choice}))}
        />
      </Field>
      <SettingsGroup>
        <SettingsRow
          icon="cash-multiple"
          tone="success"
          label={t('account.cashUp')}
          hint={t('account.cashUpHint')}
          onPress={() => {
            onClose();
            navigation.navigate('CashUp');
          }}
        />
        <SettingsRow
          icon="logout"
          tone={tripOpen ? 'neutral' : 'danger'}
          label={t('account.signOut')}
          hint={tripOpen ? t('refusals.tripOpen') : undefined}
          chevron={false}
          onPress={tripOpen ? undefined : signOut.run}
        />
      </SettingsGroup>
    </Sheet>
  );
};
