import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Named} from '@farestub/core/model';
import {Button, Row} from '../../Components';
import type {ItemForm} from './useItemForm';

export const ItemButtons = <Item extends Named>({
  form,
  deletion,
}: ItemForm<Item>): ReactNode => {
  const {t} = useTranslation();
  return (
    <Row equal>
      {deletion && (
        <Button
          label={t('common.delete')}
          variant="dangerQuiet"
          onPress={deletion.run}
        />
      )}
      <Button label={t('common.save')} busy={form.busy} onPress={form.submit} />
    </Row>
  );
};
