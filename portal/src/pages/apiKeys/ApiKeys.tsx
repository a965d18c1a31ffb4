import {
  createApiKey,
  listApiKeys,
  revokeApiKey,
} from '@farestub/core/api/account';
import type {ApiKey} from '@farestub/core/api/account';
import {Anchor, Button, Code, TextInput} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {IconKey} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import {useRead, useWrite} from '../../api';
import {
  AddButton,
  DataTable,
  EmptyState,
  Loaded,
  Page,
  Panel,
  confirm,
  showSecret,
} from '../../components';
import {FormModal} from '../../forms';
import {useFormat} from '../../hooks';

const NewKey = ({onClose}: {onClose: () => void}): ReactNode => {
  const create = useWrite(createApiKey);
  return (
    <FormModal
      title="New API key"
      submitLabel="Create key"
      schema={createApiKey.body}
      initialValues={{name: ''}}
      onSubmit={async body =>
        showSecret({
          title: `Key for ${body.name}`,
          label: 'API key',
          value: (await create({body})).secret,
          hint: 'Send it as a bearer token. Keep it on a server, never inside an app.',
        })
      }
      onClose={onClose}>
      {form => (
        <TextInput
          label="Name"
          description="What will use it, such as your passenger app."
          autoComplete="off"
          data-autofocus
          {...form.getInputProps('name')}
        />
      )}
    </FormModal>
  );
};

const RevokeButton = ({id, name}: ApiKey): ReactNode => {
  const revoke = useWrite(revokeApiKey);
  const ask = (): void =>
    confirm({
      title: `Revoke ${name}?`,
      body: 'Whatever uses this key is refused from now on. Its bookings stay good.',
      confirmLabel: 'Revoke',
      danger: true,
      action: () => revoke({params: {id}}),
      done: 'Key revoked',
    });
  return (
    <Button
      size="xs"
      variant="default"
      aria-label={`Revoke ${name}`}
      onClick={ask}>
      Revoke
    </Button>
  );
};

export const ApiKeys = (): ReactNode => {
  const {dateTime} = useFormat();
  const keys = useRead(listApiKeys, {});
  const [isAdding, adding] = useDisclosure();
  return (
    <Page
      title="API keys"
      description={
        <>
          A key lets a passenger app read your routes, and make and cancel
          bookings. The calls are in{' '}
          <Anchor href="/openapi.json" size="sm" underline="always">
            openapi.json
          </Anchor>
          .
        </>
      }
      actions={<AddButton onClick={adding.open}>New key</AddButton>}>
      <Panel flush>
        <Loaded reading={keys}>
          {({items}) => (
            <DataTable
              label="API keys"
              rows={items}
              rowKey={key => key.id}
              columns={[
                {header: 'Name', cell: key => <b>{key.name}</b>},
                {header: 'Ends in', cell: key => <Code>{key.hint}</Code>},
                {header: 'Created', cell: key => dateTime(key.createdAt)},
              ]}
              actions={key => <RevokeButton {...key} />}
              empty={
                <EmptyState
                  icon={IconKey}
                  title="No API keys"
                  hint="You need one only if another program makes bookings."
                />
              }
            />
          )}
        </Loaded>
      </Panel>
      {isAdding && <NewKey onClose={adding.close} />}
    </Page>
  );
};
