import {
  removeMerchant,
  rotateCallbackSecret,
  setMerchant,
} from '@farestub/core/api/payments';
import type {MerchantSetup} from '@farestub/core/api/payments';
import {SCHEME_NAMES} from '@farestub/core/paymentQr';
import {Alert, Button, Group, SimpleGrid, Stack, Textarea} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {IconQrcode} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import {useWrite} from '../../api';
import {
  CopyField,
  EmptyState,
  Facts,
  Panel,
  confirm,
  showSecret,
} from '../../components';
import {QrCode} from '../../components/QrCode';
import {FormModal} from '../../forms';

const showNewSecret = ({callbackSecret}: MerchantSetup): void => {
  if (callbackSecret) {
    showSecret({
      title: 'The secret for your bank',
      label: 'Callback secret',
      value: callbackSecret,
      hint: 'The bank signs each callback with it. Whoever holds it can confirm payments.',
    });
  }
};

const MerchantForm = ({onClose}: {onClose: () => void}): ReactNode => {
  const save = useWrite(setMerchant);
  return (
    <FormModal
      title="Merchant QR"
      submitLabel="Save"
      done="Merchant QR saved"
      size="lg"
      schema={setMerchant.body}
      initialValues={{qrText: ''}}
      onSubmit={body => save({body}).then(showNewSecret)}
      onClose={onClose}>
      {form => (
        <Textarea
          label="Text of the QR"
          description="Scan the static QR from your bank with any QR reader, and paste what it reads. It starts with 0002 or upi://pay."
          rows={5}
          spellCheck={false}
          data-autofocus
          {...form.getInputProps('qrText')}
        />
      )}
    </FormModal>
  );
};

interface MerchantProps {
  merchant: NonNullable<MerchantSetup['merchant']>;
  onReplace: () => void;
}

const MerchantPanel = ({merchant, onReplace}: MerchantProps): ReactNode => {
  const remove = useWrite(removeMerchant);
  const askToRemove = (): void =>
    confirm({
      title: 'Stop taking e-wallets?',
      body: 'Phones can no longer show a payment QR. Money already on its way is still accounted for.',
      confirmLabel: 'Stop e-wallets',
      danger: true,
      action: () => remove({}),
      done: 'Merchant QR removed',
    });
  return (
    <Panel
      title="Merchant QR"
      description="Each sale's QR is made from this one.">
      {merchant.problem && (
        <Alert color="red" title="It cannot take payments" mb="md">
          {merchant.problem}
        </Alert>
      )}
      <Group align="flex-start" wrap="nowrap">
        <Stack flex={1} miw={0}>
          <Facts
            facts={{
              Scheme: SCHEME_NAMES[merchant.scheme],
              Currency: merchant.currencyCode,
              'Paid to': merchant.name,
            }}
          />
          <Group gap="xs">
            <Button variant="default" onClick={onReplace}>
              Replace
            </Button>
            <Button variant="subtle" color="red" onClick={askToRemove}>
              Remove
            </Button>
          </Group>
        </Stack>
        <QrCode text={merchant.qrText} label="Merchant QR code" size={144} />
      </Group>
    </Panel>
  );
};

const CallbackPanel = ({url}: {url: string}): ReactNode => {
  const rotate = useWrite(rotateCallbackSecret);
  const askToRotate = (): void =>
    confirm({
      title: 'Replace the callback secret?',
      body: 'The old one stops working at once. No payment is confirmed until your bank has the new one.',
      confirmLabel: 'Replace secret',
      danger: true,
      action: () => rotate({}).then(showNewSecret),
    });
  return (
    <Panel
      title="Your bank's callback"
      description="A ticket is issued when the bank reports its money here.">
      <CopyField
        label="Callback address"
        value={url}
        description="Its secret was shown once. If that is lost or has leaked, replace it."
      />
      <Button variant="default" mt="md" onClick={askToRotate}>
        Replace secret
      </Button>
    </Panel>
  );
};

export const WalletSetup = ({
  merchant,
  callbackUrl,
}: MerchantSetup): ReactNode => {
  const [isEditing, editing] = useDisclosure();
  return (
    <>
      {merchant ? (
        <SimpleGrid cols={{base: 1, lg: 2}} spacing="lg">
          <MerchantPanel merchant={merchant} onReplace={editing.open} />
          <CallbackPanel url={callbackUrl} />
        </SimpleGrid>
      ) : (
        <Panel flush>
          <EmptyState
            icon={IconQrcode}
            tone="brand"
            title="E-wallets are not set up"
            hint="Enter the merchant QR that your bank gave you, and passengers can pay with any wallet on its scheme."
            action={<Button onClick={editing.open}>Enter merchant QR</Button>}
          />
        </Panel>
      )}
      {isEditing && <MerchantForm onClose={editing.close} />}
    </>
  );
};
