// One role-checked callable for every operator action, so that a single instance stays warm.
import { mixed, object, string } from 'yup';
import { validateInput } from '../core/invokeCallable.js';
import { operatorActions } from './actions.js';
import { recordActivity } from './activity.js';

async function runOperatorAction(context, caller, { action, input }) {
  const { schema, handle } = operatorActions[action];
  const { activity, ...result } =
    (await handle(context, caller, validateInput(schema, input))) ?? {};
  if (activity !== null) {
    // The change is committed, so reporting a failure would only invite a repeat.
    await recordActivity(context, caller.operator, action, activity).catch((error) =>
      context.logger.error(`Logging action ${action} by ${caller.userId} failed`, error),
    );
  }
  return result;
}

export const callables = {
  runOperatorAction: {
    access: 'operator',
    schema: object({
      action: string().oneOf(Object.keys(operatorActions)).required(),
      input: mixed().nullable(),
    }),
    options: { timeoutSeconds: 120 },
    handle: runOperatorAction,
  },
};
