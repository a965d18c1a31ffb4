import {useFormat} from '../../hooks';

/** Options for a string that holds a count: `count` picks its plural, and `number` is shown. */
export const useCounted = (): ((count: number) => {
  count: number;
  number: string;
}) => {
  const format = useFormat();
  return count => ({count, number: format.number(count)});
};
