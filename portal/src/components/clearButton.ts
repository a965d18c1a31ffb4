import type {SelectProps} from '@mantine/core';

/** By default, Mantine hides a Select's clear button from keyboards and screen readers. */
export const getClearButtonProps = (
  label: string,
): SelectProps['clearButtonProps'] => ({
  'aria-label': label,
  'aria-hidden': false,
  tabIndex: 0,
});
