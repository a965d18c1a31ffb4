import type {ReactNode} from 'react';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {sortNaturally} from '@farestub/core/text';
import {FormInput, FormSelect} from '../../../Components';
import {useAppSelector} from '../../../hooks';
import {selectSettings} from '../../../redux/catalogSlice';
import {LinkedNotice, TripNotice} from '../EditNotice';
import {nameOf} from '../SearchList';
import type {RouteDraft} from './useRouteDraft';

export const DetailsPart = ({draft}: {draft: RouteDraft}): ReactNode => {
  const {t} = useTranslation();
  const {control, setFocus} = draft.form;
  const {groups} = useAppSelector(selectSettings);
  const options = useMemo(
    () => [
      {value: null, label: t('routeEditor.noGroup')},
      ...sortNaturally(groups, nameOf).map(({id, name}) => ({
        value: id,
        label: name,
      })),
    ],
    [groups, t],
  );

  return (
    <>
      <LinkedNotice />
      <TripNotice />
      <FormInput
        control={control}
        name="code"
        label={t('routeEditor.code')}
        hint={t('routeEditor.codeHint')}
        autoCapitalize="characters"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('name')}
      />
      <FormInput
        control={control}
        name="name"
        label={t('routeEditor.name')}
        hint={t('routeEditor.nameHint')}
        autoCapitalize="words"
      />
      {groups.length > 0 && (
        <FormSelect
          control={control}
          name="groupId"
          label={t('routeEditor.group')}
          options={options}
        />
      )}
    </>
  );
};
