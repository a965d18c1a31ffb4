import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {LIMITS, requiredText} from '@farestub/core/model';
import type {Ticket} from '@farestub/core/model';
import {Button, Chip, ChipRow, FormInput, Sheet, Text} from '../../Components';
import {useAppForm, usePinGate, useServices, useToast} from '../../hooks';

const schema = z.object({reason: requiredText(LIMITS.noteLength)});

const USUAL_REASONS = ['stop', 'quantity', 'type', 'twice'] as const;

export type Correction = 'mistake' | 'void';

interface Props {
  ticket: Ticket;
  correction: Correction;
  onDone(): void;
  onClose(): void;
}

export const ReasonSheet = ({
  ticket,
  correction,
  onDone,
  onClose,
}: Props): ReactNode => {
  const {t} = useTranslation();
  const {selling} = useServices();
  const askForPin = usePinGate();
  const toast = useToast();
  const {id, serial} = ticket;
  const form = useAppForm({
    schema,
    defaultValues: {reason: ticket.mistake ?? ''},
    async onSubmit({reason}) {
      if (correction === 'mistake') {
        await selling.markMistake(id, reason);
      } else if (await askForPin(t('tickets.void.pinReason', {serial}))) {
        await selling.voidTicket(id, reason);
      } else {
        return;
      }
      toast(t(`tickets.${correction}.done`, {serial}));
      onDone();
    },
  });

  return (
    <Sheet
      visible
      title={t(`tickets.${correction}.action`)}
      subtitle={t('tickets.ticket', {serial})}
      dirty={form.dirty}
      onClose={onClose}>
      <Text color="muted">{t(`tickets.${correction}.advice`)}</Text>
      <FormInput
        control={form.control}
        name="reason"
        label={t('tickets.reason')}
        onSubmitEditing={form.submit}
      />
      <ChipRow wrap label={t('tickets.usualReasons')}>
        {USUAL_REASONS.map(usual => t(`tickets.reasons.${usual}`)).map(
          reason => (
            <Chip
              key={reason}
              label={reason}
              onPress={() =>
                form.setValue('reason', reason, {shouldValidate: true})
              }
            />
          ),
        )}
      </ChipRow>
      <Button
        variant={correction === 'void' ? 'danger' : 'primary'}
        label={t(`tickets.${correction}.submit`)}
        busy={form.busy}
        onPress={form.submit}
      />
    </Sheet>
  );
};
