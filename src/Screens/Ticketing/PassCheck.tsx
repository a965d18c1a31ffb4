import {useRef, useState} from 'react';
import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod';
import {passSchema} from '@farestub/core/model';
import {Refusal, isRefusal} from '@farestub/core/refusal';
import {
  Banner,
  Button,
  Divided,
  FormInput,
  IconButton,
  ListRow,
  Screen,
  Section,
} from '../../Components';
import {
  useAppDispatch,
  useAppForm,
  useAppSelector,
  useFormat,
  useHaptics,
  useServices,
} from '../../hooks';
import {describeError} from '../../i18n/messages';
import type {ScreenProps} from '../../Navigations/types';
import {passAdded, passRemoved} from '../../redux/saleSlice';

const schema = z.object({number: passSchema.shape.number});

const EXPLAINED = [
  'passExpired',
  'passNotYetValid',
  'passUnknown',
  'passUsed',
  'passWrongRoute',
] as const;

interface Verdict {
  /** It stands while the field holds this text. */
  typed: string;
  refusal: Refusal | null;
}

export const PassCheck = ({
  route,
  navigation,
}: ScreenProps<'PassCheck'>): ReactNode => {
  const {t} = useTranslation();
  const format = useFormat();
  const {selling} = useServices();
  const dispatch = useAppDispatch();
  const haptics = useHaptics();
  const passes = useAppSelector(state => state.sale.passes);
  // Only the first good pass replaces the party, so that a family can be checked in one go.
  const replacesParty = useRef(route.params.only);
  const [verdict, setVerdict] = useState<Verdict | null>(null);

  const admit = async (number: string): Promise<void> => {
    const pass = await selling.checkPass(number);
    const only = replacesParty.current;
    if (!only && passes.some(({id}) => id === pass.id)) {
      throw new Refusal('passInSale', 'This pass is already in the sale');
    }
    dispatch(passAdded({pass, only}));
    replacesParty.current = false;
  };

  const form = useAppForm({
    schema,
    defaultValues: {number: ''},
    async onSubmit({number}): Promise<void> {
      try {
        await admit(number);
        form.setValue('number', '');
        setVerdict({typed: '', refusal: null});
        haptics.play('success');
      } catch (error) {
        if (!isRefusal(error)) {
          throw error;
        }
        setVerdict({typed: number, refusal: error});
        haptics.play('error');
      }
    },
  });
  const typed = useWatch({control: form.control, name: 'number'}).trim();
  const standing = verdict?.typed === typed ? verdict : null;
  const accepted = standing?.refusal === null && passes.length > 0;

  return (
    <Screen
      title={t('passCheck.title')}
      footer={
        accepted ? (
          <Button
            label={t('common.done')}
            onPress={() => navigation.popTo('Ticketing')}
          />
        ) : (
          <Button
            label={t('passCheck.check')}
            busy={form.busy}
            onPress={form.submit}
          />
        )
      }>
      <FormInput
        control={form.control}
        name="number"
        label={t('passCheck.number')}
        hint={t('passCheck.hint')}
        icon="card-account-details-outline"
        autoFocus
        autoCapitalize="characters"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      {accepted && <Banner tone="success" title={t('passCheck.accepted')} />}
      {standing?.refusal && <Refused refusal={standing.refusal} />}
      {passes.length > 0 && (
        <Section title={t('passCheck.inSale')}>
          <View>
            <Divided>
              {passes.map(({id, number, kind, holderNote, validTo}, index) => (
                <ListRow
                  key={id}
                  icon="card-account-details-outline"
                  tone="success"
                  title={`${number} · ${t(`passCheck.kinds.${kind}`)}`}
                  subtitle={[
                    holderNote,
                    t('passCheck.validTo', {day: format.day(validTo)}),
                  ]
                    .filter(Boolean)
                    .join('\n')}
                  trailing={
                    <IconButton
                      icon="close"
                      color="muted"
                      label={t('passCheck.remove', {number})}
                      onPress={() => dispatch(passRemoved(index))}
                    />
                  }
                />
              ))}
            </Divided>
          </View>
        </Section>
      )}
    </Screen>
  );
};

const Refused = ({refusal}: {refusal: Refusal}): ReactNode => {
  const {t} = useTranslation();
  const format = useFormat();
  const code = EXPLAINED.find(explained => explained === refusal.code);
  const {day} = refusal.details;
  return (
    <Banner
      tone="danger"
      title={describeError(t, refusal)}
      message={
        code &&
        t(`passCheck.advice.${code}`, {day: day && format.day(String(day))})
      }
    />
  );
};
