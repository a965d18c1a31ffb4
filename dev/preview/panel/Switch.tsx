import {useSyncExternalStore} from 'react';
import type {ReactNode} from 'react';
import type {Switches, World} from '../world';

interface Props<Mode extends string> {
  title: string;
  modes: Partial<Record<Mode, string>>;
  mode: Mode;
  onChange(mode: Mode): void;
  children?: ReactNode;
}

export const Switch = <Mode extends string>({
  title,
  modes,
  mode,
  onChange,
  children,
}: Props<Mode>): ReactNode => (
  <fieldset>
    <legend>{title}</legend>
    <div className="modes">
      {(Object.keys(modes) as Mode[]).map(each => (
        <button
          key={each}
          type="button"
          aria-pressed={each === mode}
          onClick={() => onChange(each)}>
          {modes[each]}
        </button>
      ))}
    </div>
    {children}
  </fieldset>
);

interface WorldProps<Name extends keyof Switches> extends Omit<
  Props<Switches[Name]>,
  'mode' | 'onChange'
> {
  world: World;
  name: Name;
}

export const WorldSwitch = <Name extends keyof Switches>({
  world,
  name,
  ...props
}: WorldProps<Name>): ReactNode => (
  <Switch
    {...props}
    mode={useSyncExternalStore(
      world.subscribe,
      () => world[name].mode() as Switches[Name],
    )}
    onChange={mode => world.set({[name]: mode})}
  />
);
