import {useState} from 'react';
import type {ReactNode} from 'react';
import {useController, useWatch} from 'react-hook-form';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Pass} from '@farestub/core/model';
import {
  Button,
  Field,
  FormSwitch,
  Icon,
  Loaded,
  SettingsGroup,
  SettingsRow,
  Sheet,
  Touchable,
} from '../../../Components';
import {SPACE} from '../../../constant';
import {RouteRow} from '../../Trip/RouteRow';
import {SearchList, codeAndName, idOf} from '../SearchList';
import {useSortedRoutes} from '../useSortedRoutes';

export const PassRoutes = ({
  control,
}: {
  control: Control<Pass, unknown, Pass>;
}): ReactNode => {
  const {t} = useTranslation();
  const loader = useSortedRoutes();
  const [choosing, setChoosing] = useState(false);
  const allRoutes = useWatch({control, name: 'allRoutes'});
  const {field, fieldState} = useController({control, name: 'routeIds'});
  const ids = new Set(field.value);
  // A pass may still list a route that has been deleted.
  const chosen = loader.data?.filter(({id}) => ids.has(id)) ?? [];
  const count = t('routePicker.routeCount', {count: chosen.length});
  const close = (): void => setChoosing(false);

  const toggle = (id: string): void => {
    const others = chosen.map(idOf).filter(each => each !== id);
    field.onChange(ids.has(id) ? others : [...others, id]);
  };

  return (
    <Field label={t('passes.validOn')} error={fieldState.error?.message}>
      <SettingsGroup>
        <FormSwitch
          control={control}
          name="allRoutes"
          label={t('passes.allRoutes')}
        />
        {!allRoutes && (
          <SettingsRow
            label={t('passes.chooseRoutes')}
            hint={
              loader.data &&
              (chosen.map(({code}) => code).join(', ') || t('passes.noRoute'))
            }
            onPress={() => setChoosing(true)}
          />
        )}
      </SettingsGroup>
      <Sheet
        tall
        visible={choosing}
        title={t('passes.chooseRoutes')}
        subtitle={count}
        onClose={close}>
        <Loaded loader={loader}>
          {routes => (
            <SearchList
              items={routes}
              searchLabel={t('routePicker.search')}
              textOf={codeAndName}
              keyOf={idOf}>
              {route => (
                <Touchable
                  role="checkbox"
                  aria-label={codeAndName(route)}
                  aria-checked={ids.has(route.id)}
                  onPress={() => toggle(route.id)}>
                  <RouteRow
                    route={route}
                    trailing={
                      ids.has(route.id) ? (
                        <Icon name="checkbox-marked" color="primary" />
                      ) : (
                        <Icon
                          name="checkbox-blank-outline"
                          color="fieldBorder"
                        />
                      )
                    }
                  />
                </Touchable>
              )}
            </SearchList>
          )}
        </Loaded>
        <Button label={t('common.done')} onPress={close} style={styles.done} />
      </Sheet>
    </Field>
  );
};

const styles = StyleSheet.create({done: {marginBottom: SPACE.gap}});
