import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EntryField} from '../EntryField';
import type {RouteDraft} from './useRouteDraft';

export const NextStage = ({draft}: {draft: RouteDraft}): ReactNode => {
  const {t} = useTranslation();
  const count = draft.plan.stages.length;
  return (
    <EntryField
      label={t('routeEditor.nextStage')}
      placeholder={t('routeEditor.nextStagePlaceholder', {order: count + 1})}
      value={draft.nextName}
      error={draft.stageError}
      autoFocus={count === 0}
      autoCapitalize="words"
      onChangeText={draft.setNextName}
      submit={{
        label: t('routeEditor.addStage'),
        icon: 'plus',
        onPress: draft.addStage,
      }}
    />
  );
};
