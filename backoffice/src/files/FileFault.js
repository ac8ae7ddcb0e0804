/** Why a file or one of its rows is refused. `code` is a key under `files:faults`. */
export class FileFault extends Error {
  constructor(code, values = {}) {
    super(`${code} ${JSON.stringify(values)}`);
    this.name = 'FileFault';
    this.code = code;
    this.values = values;
  }
}

/** Returns `{ ...parse(), fault: null }`, or `{ fault }` if `parse` throws a FileFault. */
export function catchFault(parse) {
  try {
    return { ...parse(), fault: null };
  } catch (error) {
    if (!(error instanceof FileFault)) throw error;
    return { fault: error };
  }
}

export function formatFault(t, { code, values }) {
  return t(`files:faults.${code}`, {
    replace: values,
    context: values.text === '' ? 'empty' : undefined,
  });
}
