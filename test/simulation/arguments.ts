import {parseArgs} from 'node:util';

const USAGE_EXIT_CODE = 2;

type OptionDefinitions<Name extends string> = Record<
  Name,
  {defaultValue: number; min: number; max: number}
>;

export const parseIntegerOptions = <Name extends string>(
  args: string[],
  definitions: OptionDefinitions<Name>,
) => {
  const names = Object.keys(definitions) as Name[];
  const {values} = parseArgs({
    args,
    options: Object.fromEntries(names.map(name => [name, {type: 'string'}])),
  });
  const options = {} as Record<Name, number>;
  for (const name of names) {
    const {defaultValue, min, max} = definitions[name];
    const text = String(values[name] ?? defaultValue);
    const value = Number(text);
    if (!/^\d+$/.test(text) || value < min || value > max) {
      throw new Error(
        `--${name} must be an integer from ${min} to ${max}, got "${text}"`,
      );
    }
    options[name] = value;
  }
  return options;
};

/** Parses `process.argv`. On an invalid argument, prints the usage of `scriptName` and exits. */
export const readOptionsOrExit = <Name extends string>(
  scriptName: string,
  definitions: OptionDefinitions<Name>,
) => {
  try {
    return parseIntegerOptions(process.argv.slice(2), definitions);
  } catch (error) {
    const flags = Object.keys(definitions).map(name => `[--${name} N]`);
    console.error(error.message);
    console.error(`Usage: npm run -s ${scriptName} -- ${flags.join(' ')}`);
    process.exit(USAGE_EXIT_CODE);
  }
};
