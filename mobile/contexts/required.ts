import { useContext, type Context } from 'react';

export function useRequired<Value>(
  context: Context<Value | null>,
  name: string,
): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`There is no ${name} at this point`);
  return value;
}
