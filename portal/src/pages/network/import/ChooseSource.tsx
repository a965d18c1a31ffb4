import '@mantine/dropzone/styles.layer.css';
import {IMPORT_LIMITS, MEGABYTE} from '@farestub/core/import';
import {LIMITS} from '@farestub/core/model';
import {Button, Group, SimpleGrid, TextInput} from '@mantine/core';
import {Dropzone} from '@mantine/dropzone';
import {useInputState} from '@mantine/hooks';
import {IconFileImport} from '@tabler/icons-react';
import {useRef} from 'react';
import type {ReactNode} from 'react';
import {EmptyState, Panel, notifyFailure} from '../../../components';
import {CellsInput} from '../CellsInput';
import classes from './Import.module.css';
import type {Source} from './preview';

const ONE_FILE = {
  code: 'oneFile',
  message: 'Drop one file at a time. For a GTFS feed, that is its zip.',
};

export const ChooseSource = ({
  onChoose,
}: {
  onChoose: (source: Source) => void;
}): ReactNode => {
  const openPicker = useRef<() => void>(null);
  const [cells, setCells] = useInputState('');
  const [name, setName] = useInputState('');

  return (
    <SimpleGrid cols={{base: 1, lg: 2}} spacing="lg">
      <Dropzone
        className={classes.drop}
        radius="lg"
        multiple={false}
        useFsAccessApi={false}
        activateOnClick={false}
        activateOnKeyboard={false}
        enablePointerEvents
        openRef={openPicker}
        inputProps={{'aria-label': 'File to import'}}
        onDrop={([file]) => file && onChoose({name: file.name, content: file})}
        onReject={() => notifyFailure(ONE_FILE)}>
        <EmptyState
          icon={IconFileImport}
          tone="brand"
          title="Drop a file here"
          hint={`A GTFS zip or an XLSX workbook of up to ${IMPORT_LIMITS.fileBytes / MEGABYTE}\u00A0MB, or a CSV file of up to ${IMPORT_LIMITS.textBytes / MEGABYTE}\u00A0MB.`}
          action={
            <Button onClick={() => openPicker.current?.()}>
              Choose a file
            </Button>
          }
        />
      </Dropzone>
      <Panel title="Or paste from a spreadsheet">
        <CellsInput
          rows={6}
          placeholder={'From\tTo\tFare\nPlaza\tMarket\t13\nPlaza\tPier\t17'}
          value={cells}
          onChange={setCells}
        />
        <Group mt="sm" gap="xs" align="flex-end">
          <TextInput
            label="Route name"
            placeholder="If the cells name no route"
            flex={1}
            maxLength={LIMITS.nameLength}
            value={name}
            onChange={setName}
          />
          <Button
            disabled={cells.trim() === ''}
            onClick={() =>
              onChoose({name: name.trim() || 'Pasted cells', content: cells})
            }>
            Preview
          </Button>
        </Group>
      </Panel>
    </SimpleGrid>
  );
};
