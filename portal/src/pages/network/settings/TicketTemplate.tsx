import {LIMITS, printTemplateSchema} from '@farestub/core/model';
import {COMMAND_SETS} from '@farestub/core/printing';
import {SimpleGrid, Skeleton, Stack, TextInput, Textarea} from '@mantine/core';
import {Suspense, lazy} from 'react';
import type {ReactNode} from 'react';
import {Panel} from '../../../components';
import {EditorForm} from '../editor/EditorForm';
import {useSettingsEditor} from './useSettingsEditor';
import type {PartProps} from './useSettingsEditor';

// Lazy-loaded because it imports a 500 kB transliteration table.
const SlipPreview = lazy(async () => ({
  default: (await import('./SlipPreview')).SlipPreview,
}));

export const TicketTemplate = ({saved}: PartProps): ReactNode => {
  const editor = useSettingsEditor({
    saved,
    schema: printTemplateSchema,
    names: {header: 'header', footer: 'footer', cutterHex: 'cutter code'},
    valuesOf: ({settings}) => settings.template,
    apply: (template, to) => ({...to, settings: {...to.settings, template}}),
  });
  const {values, getInputProps} = editor.form;

  return (
    <EditorForm editor={editor}>
      <SimpleGrid cols={{base: 1, lg: 2}} spacing="lg">
        <Panel
          title="Header and footer"
          description="Printed on every ticket and report.">
          <Stack>
            <Textarea
              label="Header"
              placeholder="Company name, address, tax number"
              description="Its first line prints in bold."
              rows={4}
              {...getInputProps('header')}
            />
            <Textarea
              label="Footer"
              placeholder="A greeting, or a number for complaints"
              rows={3}
              {...getInputProps('footer')}
            />
            <TextInput
              label="Cutter code"
              description={`Up to ${LIMITS.cutterBytes} bytes in hex, sent after the footer. Most thermal printers cut on ${COMMAND_SETS.escpos.usualCutterHex}. Leave it empty if yours have no cutter.`}
              autoComplete="off"
              spellCheck={false}
              {...getInputProps('cutterHex')}
            />
          </Stack>
        </Panel>
        <Suspense fallback={<Skeleton radius="lg" mih="24rem" aria-busy />}>
          <SlipPreview template={values} />
        </Suspense>
      </SimpleGrid>
    </EditorForm>
  );
};
