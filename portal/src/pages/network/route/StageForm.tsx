import {parseDegrees, splitCoordinatePair} from '@farestub/core/coordinates';
import type {Axis} from '@farestub/core/coordinates';
import {orderField, stopSchema} from '@farestub/core/model';
import type {Stop} from '@farestub/core/model';
import {SimpleGrid, TextInput} from '@mantine/core';
import type {ReactNode} from 'react';
import {z} from 'zod';
import {failureOf} from '../../../api';
import {FormModal} from '../../../forms';
import {UnitInput} from '../UnitInput';

const createDegreesField = (axis: Axis): z.ZodType<number | null, string> =>
  z.string().transform((text, context) => {
    try {
      return text.trim() ? parseDegrees(text, axis) : null;
    } catch (thrown) {
      context.addIssue(failureOf(thrown).message);
      return z.NEVER;
    }
  });

interface Props {
  title: string;
  stop: Stop;
  order: number;
  lastOrder: number;
  onDone: (stop: Stop, order: number) => void;
  onClose: () => void;
}

export const StageForm = ({
  title,
  stop,
  order,
  lastOrder,
  onDone,
  onClose,
}: Props): ReactNode => (
  <FormModal
    title={title}
    submitLabel="Done"
    size="lg"
    schema={z.object({
      order: orderField.max(lastOrder),
      stop: z
        .object({
          ...stopSchema.shape,
          lat: createDegreesField('lat'),
          lng: createDegreesField('lng'),
        })
        .pipe(stopSchema),
    })}
    initialValues={{
      order,
      stop: {...stop, lat: String(stop.lat ?? ''), lng: String(stop.lng ?? '')},
    }}
    onSubmit={async parsed => onDone(parsed.stop, parsed.order)}
    onClose={onClose}>
    {({getInputProps, setFieldValue}) => (
      <>
        <TextInput
          label="Stage name"
          autoComplete="off"
          data-autofocus
          {...getInputProps('stop.name')}
        />
        <SimpleGrid cols={2}>
          <TextInput
            label="Latitude"
            description="Optional. Pasting a place copied from a map fills both."
            autoComplete="off"
            {...getInputProps('stop.lat')}
            onPaste={event => {
              const pair = splitCoordinatePair(
                event.clipboardData.getData('text'),
              );
              if (pair) {
                event.preventDefault();
                setFieldValue('stop.lat', pair.lat);
                setFieldValue('stop.lng', pair.lng);
              }
            }}
          />
          <TextInput
            label="Longitude"
            description="Without coordinates, the conductor steps to it by hand."
            autoComplete="off"
            {...getInputProps('stop.lng')}
          />
          <UnitInput
            label="Radius"
            unit="m"
            description="Within it, the bus has arrived."
            {...getInputProps('stop.radiusM')}
          />
          <UnitInput
            label="Position"
            unit={`of ${lastOrder}`}
            description="Its fares move with it."
            {...getInputProps('order')}
          />
        </SimpleGrid>
      </>
    )}
  </FormModal>
);
