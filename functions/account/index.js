import { object } from 'yup';
import { diagnosticBatchSchema, pinField } from '../domain/index.js';
import { purgeAccounts } from './purgeAccounts.js';
import { reportDiagnostics } from './reportDiagnostics.js';
import { requestDeletion } from './requestDeletion.js';

export const callables = {
  reportDiagnostics: { access: 'public', schema: diagnosticBatchSchema, handle: reportDiagnostics },
  requestDeletion: {
    access: 'shopper',
    schema: object({ pin: pinField.notRequired() }),
    handle: requestDeletion,
  },
};

export const jobs = {
  purgeAccounts: { schedule: '30 4 * * *', options: { timeoutSeconds: 1800 }, run: purgeAccounts },
};
