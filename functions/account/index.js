import { diagnosticBatchSchema } from '../domain/index.js';
import { reportDiagnostics } from './reportDiagnostics.js';

export const callables = {
  reportDiagnostics: { access: 'public', schema: diagnosticBatchSchema, handle: reportDiagnostics },
};
