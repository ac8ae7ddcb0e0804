// DiagnosticEvents. `screen` and `errorCode` are identifiers, so they cannot carry free text.
import { array, object, string } from 'yup';
import { createTextField, timeField } from '../common/fields.js';

export const MAX_DIAGNOSTIC_BATCH_SIZE = 50;

const identifierField = string().matches(/^[A-Za-z_]{1,60}$/);

const diagnosticEventSchema = object({
  deviceModel: createTextField(1, 100),
  osVersion: createTextField(1, 100),
  appVersion: createTextField(1, 100),
  screen: identifierField.required(),
  errorCode: identifierField.nullable().default(null),
  at: timeField,
});

export const diagnosticBatchSchema = object({
  events: array(diagnosticEventSchema).min(1).max(MAX_DIAGNOSTIC_BATCH_SIZE).required(),
});
