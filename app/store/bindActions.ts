import type { ActionContext } from './ActionContext';

type Action = (context: ActionContext, ...args: never[]) => unknown;

/** The same actions without their `context` parameter. */
export type BoundActions<Actions> = {
  [Name in keyof Actions]: Actions[Name] extends (
    context: ActionContext,
    ...args: infer Args
  ) => infer Value
    ? (...args: Args) => Promise<Awaited<Value>>
    : never;
};

/** Routes each of `actions` through `runAction`, which supplies its context. */
export function bindActions<Actions extends Record<string, Action>>(
  actions: Actions,
  runAction: (action: (context: ActionContext) => unknown) => Promise<unknown>,
): BoundActions<Actions> {
  const boundActions = Object.entries(actions).map(([name, action]) => [
    name,
    (...args: never[]) => runAction((context) => action(context, ...args)),
  ]);
  return Object.fromEntries(boundActions);
}
