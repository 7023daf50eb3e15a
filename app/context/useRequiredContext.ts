import { type Context, use } from 'react';

export function useRequiredContext<T>(context: Context<T | null>, contextName: string): T {
  const value = use(context);
  if (value === null) throw new Error(`${contextName} was read outside its provider`);
  return value;
}
