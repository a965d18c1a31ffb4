import {LIMITS, nameField} from '@farestub/core/model';
import {Group, TextInput} from '@mantine/core';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {AddButton} from '../../../components';

interface Props {
  isFull: boolean;
  error: string | undefined;
  onAdd: (name: string) => void;
  onPasteList: (text: string) => void;
}

/** Adds stages at the end, a name and Enter for each. */
export const NextStage = ({
  isFull,
  error,
  onAdd,
  onPasteList,
}: Props): ReactNode => {
  const [name, setName] = useState('');
  const [problem, setProblem] = useState<string>();

  const add = (): void => {
    const parsed = nameField.safeParse(name);
    setProblem(parsed.error?.issues[0]?.message);
    if (parsed.success) {
      setName('');
      onAdd(parsed.data);
    }
  };

  return (
    <Group px="lg" py="sm" gap="xs" align="flex-start">
      <TextInput
        // A name left here holds the form back, so that no save drops it.
        ref={field =>
          field?.setCustomValidity(
            name.trim() && 'Add this stage, or clear the field.',
          )
        }
        aria-label="Next stage"
        placeholder={
          isFull
            ? `A route has at most ${LIMITS.stagesPerRoute} stages`
            : 'Name of the next stage'
        }
        data-path="stages"
        autoComplete="off"
        flex={1}
        disabled={isFull}
        error={problem ?? error}
        value={name}
        onChange={event => {
          setName(event.currentTarget.value);
          setProblem(undefined);
        }}
        onKeyDown={event => {
          if (event.key === 'Enter' && !event.nativeEvent.isComposing) {
            event.preventDefault();
            add();
          }
        }}
        onPaste={event => {
          const text = event.clipboardData.getData('text');
          if (text.trim().includes('\n')) {
            event.preventDefault();
            onPasteList(text);
          }
        }}
      />
      <AddButton variant="default" disabled={isFull} onClick={add}>
        Add stage
      </AddButton>
    </Group>
  );
};
