// Every endpoint of the server, by kind and deployed name.
import * as account from './account/index.js';
import * as auth from './auth/index.js';
import * as coupons from './coupons/index.js';
import * as feedback from './feedback/index.js';
import * as operator from './operator/index.js';
import * as orders from './orders/index.js';
import * as payments from './payments/index.js';
import * as recommendations from './recommendations/index.js';
import * as schedule from './schedule/index.js';

const AREAS = [
  account,
  auth,
  coupons,
  feedback,
  operator,
  orders,
  payments,
  recommendations,
  schedule,
];

function collectEndpoints(kind) {
  return Object.assign({}, ...AREAS.map((area) => area[kind]));
}

/** `{ access, schema, options?, handle(context, caller, input) }`; see core/invokeCallable.js. */
export const callables = collectEndpoints('callables');

/** `{ options?, handle(context, { rawBody, headers }) }`; `handle` resolves to an HTTP status. */
export const webhooks = collectEndpoints('webhooks');

/** `{ schedule, options?, run(context) }`; `schedule` is a cron expression in Korean time. */
export const jobs = collectEndpoints('jobs');
