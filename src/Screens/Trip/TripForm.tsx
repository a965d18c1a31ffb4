import {useState} from 'react';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {tripSchema} from '@farestub/core/model';
import type {RouteSummary} from '@farestub/core/model';
import {
  Button,
  FormInput,
  Loaded,
  Screen,
  Skeleton,
  Text,
} from '../../Components';
import {RADIUS, SPACE} from '../../constant';
import {
  themedStyles,
  useAppForm,
  useAppSelector,
  useLoader,
  useServices,
} from '../../hooks';
import {useStartTrip} from '../../hooks/useStartTrip';
import {DirectionChoice} from './DirectionChoice';
import {RouteList} from './RouteList';
import {RouteRow} from './RouteRow';

const schema = tripSchema.pick({
  routeId: true,
  direction: true,
  vehicleNo: true,
  notes: true,
});

/** Starts from the last trip's answers. Without a route yet, it asks for that first. */
export const TripForm = ({
  routes,
  onBack,
}: {
  routes: RouteSummary[];
  onBack(): void;
}): ReactNode => {
  const styles = useStyles();
  const {t} = useTranslation();
  const {catalog} = useServices();
  const startTrip = useStartTrip();
  const last = useAppSelector(state => state.preferences.lastTrip);
  const [groupId, setGroupId] = useState(last?.groupId ?? null);
  const [changing, setChanging] = useState(false);
  const {control, submit, busy} = useAppForm({
    schema,
    defaultValues: {
      routeId: routes.length === 1 ? routes[0]?.id : last?.routeId,
      direction: last?.direction ?? 'forward',
      vehicleNo: last?.vehicleNo ?? '',
      notes: last?.notes ?? '',
    },
    onSubmit: request => startTrip(request, groupId),
  });
  const routeId = useController({control, name: 'routeId'}).field;
  const direction = useController({control, name: 'direction'}).field;
  const route = routes.find(({id}) => id === routeId.value);
  const stages = useLoader(
    async () => route && (await catalog.route(route.id)).stages,
    [route],
  );

  if (changing || !route) {
    return (
      <RouteList
        routes={routes}
        groupId={groupId}
        onBack={route ? () => setChanging(false) : onBack}
        onChoose={(chosenId, chosenGroupId) => {
          routeId.onChange(chosenId);
          setGroupId(chosenGroupId);
          setChanging(false);
        }}
      />
    );
  }

  return (
    <Screen
      title={t('routePicker.title')}
      footer={
        <Button
          icon="play"
          label={t('routePicker.start')}
          busy={busy}
          onPress={submit}
        />
      }>
      <RouteRow
        route={route}
        aria-label={t('routePicker.changeRoute', {
          route: `${route.code} ${route.name}`,
        })}
        chevron={false}
        trailing={
          <Text variant="label" weight="bold" color="primary">
            {t('routePicker.change')}
          </Text>
        }
        onPress={() => setChanging(true)}
        style={styles.route}
      />
      <Loaded loader={stages} skeleton={<Skeleton rows={2} />}>
        {loaded =>
          loaded && (
            <DirectionChoice
              stages={loaded}
              value={direction.value}
              onChange={direction.onChange}
            />
          )
        }
      </Loaded>
      <FormInput
        control={control}
        name="vehicleNo"
        label={t('routePicker.vehicle')}
        icon="bus"
        autoCapitalize="characters"
      />
      <FormInput
        control={control}
        name="notes"
        label={t('routePicker.notes')}
        placeholder={t('routePicker.notesExample')}
        multiline
      />
    </Screen>
  );
};

const useStyles = themedStyles(colors => ({
  route: {
    paddingHorizontal: SPACE.gap,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
