import {getRoute, saveRoute} from '@farestub/core/api/network';
import type {Settings} from '@farestub/core/model';
import {
  Grid,
  NativeSelect,
  SimpleGrid,
  TextInput,
  Textarea,
} from '@mantine/core';
import {useEffect, useState} from 'react';
import type {ReactNode} from 'react';
import {useNavigate} from 'react-router';
import {useReadNow, useWrite} from '../../../api';
import {Panel} from '../../../components';
import {EditorForm} from '../editor/EditorForm';
import {unless} from '../editor/unless';
import {useEditor} from '../editor/useEditor';
import {groupOptions} from '../labels';
import {FaresPanel} from './FaresPanel';
import {PasteDialog} from './PasteDialog';
import type {Paste} from './PasteDialog';
import {StagesPanel} from './StagesPanel';
import {FIELD_NAMES, schemaFor, valuesOf} from './routeValues';
import type {RouteRecord} from './routeValues';
import {useChart} from './useChart';

interface Props {
  saved: RouteRecord;
  settings: Settings;
}

export const RouteEditor = ({saved, settings}: Props): ReactNode => {
  const {id} = saved.route;
  const navigate = useNavigate();
  const read = useReadNow(getRoute);
  const write = useWrite(saveRoute);
  const [paste, setPaste] = useState<Paste>();
  const [isCreated, setCreated] = useState(false);

  const editor = useEditor({
    saved,
    valuesOf,
    names: FIELD_NAMES,
    schema: schemaFor(saved.route),
    readLatest: async () =>
      (await unless('notFound', read({params: {id}}))) ?? {
        ...saved,
        version: null,
      },
    save: async (route, {version}) => {
      const stored = await write({body: {route, version}});
      setCreated(saved.version === null);
      return stored;
    },
  });
  const {form, isDirty} = editor;
  const charting = useChart(form);

  useEffect(() => {
    if (isCreated && !isDirty) {
      void navigate(`/routes/${id}`, {replace: true});
    }
  }, [isCreated, isDirty, id, navigate]);

  return (
    <EditorForm editor={editor}>
      <Grid gutter="lg">
        <Grid.Col span={{base: 12, lg: 4}} display="grid">
          <Panel
            title="Details"
            description="Conductors search by code or name.">
            <SimpleGrid cols={{base: 1, xs: 3, lg: 1}}>
              <TextInput
                label="Code"
                autoComplete="off"
                {...form.getInputProps('code')}
              />
              <Textarea
                label="Name"
                autoComplete="off"
                // Long names wrap, but the value is a single line.
                autosize
                onKeyDown={event =>
                  event.key === 'Enter' && event.preventDefault()
                }
                {...form.getInputProps('name')}
                onChange={event =>
                  form.setFieldValue(
                    'name',
                    event.currentTarget.value.replaceAll('\n', ' '),
                  )
                }
              />
              <NativeSelect
                label="Group"
                data={groupOptions(settings.groups, 'No group')}
                {...form.getInputProps('groupId')}
              />
            </SimpleGrid>
          </Panel>
        </Grid.Col>
        <Grid.Col span={{base: 12, lg: 8}} display="grid">
          <StagesPanel
            {...charting}
            radiusM={settings.defaultRadiusM}
            hasTooFew={'stages' in form.errors}
            onPasteList={text => setPaste({kind: 'stops', text})}
          />
        </Grid.Col>
      </Grid>
      <FaresPanel
        {...charting}
        form={form}
        settings={settings}
        onPasteChart={text => setPaste({kind: 'fares', text})}
      />
      {paste && (
        <PasteDialog
          paste={paste}
          chart={charting.chart}
          settings={settings}
          onPaste={(chart, hasFares) => {
            charting.change(chart);
            if (hasFares) {
              form.setFieldValue('fareMode', 'matrix');
            }
            setPaste(undefined);
          }}
          onClose={() => setPaste(undefined)}
        />
      )}
    </EditorForm>
  );
};
