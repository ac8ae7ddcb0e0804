/**
 * Each action is `{ schema, handle(context, caller, input) }`. The result's `activity` field
 * (`{ subject, changes }`) describes the log entry; null means that nothing changed.
 */
export const operatorActions = {};
