import {useContext} from 'react';
import type {Context} from 'react';

export const useProvided = <Value>(context: Context<Value | null>): Value => {
  const value = useContext(context);
  if (value === null) {
    throw new Error('A hook was called outside its provider');
  }
  return value;
};
