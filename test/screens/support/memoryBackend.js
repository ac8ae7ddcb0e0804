// The interface of src/services/backend.js over documents in memory.

const OPERATORS = {
  '==': (value, operand) => value === operand,
  '>': (value, operand) => value > operand,
  '>=': (value, operand) => value >= operand,
  '<': (value, operand) => value < operand,
  '<=': (value, operand) => value <= operand,
  in: (value, operand) => operand.includes(value),
  'array-contains': (value, operand) => value?.includes(operand),
};

function getFieldValue(document, fieldPath) {
  return fieldPath.split('.').reduce((value, key) => value?.[key], document);
}

function compareByField([field, direction]) {
  const sign = direction === 'desc' ? -1 : 1;
  return (first, second) =>
    sign * ((first[field] > second[field]) - (first[field] < second[field]));
}

/** `documents` maps paths to data, and `callables` maps names to handlers. */
export function createMemoryBackend({ documents, callables }) {
  const dataByPath = new Map(Object.entries(documents));
  const listeners = new Set();

  function getDocument(path) {
    return dataByPath.has(path) ? { id: path.split('/').at(-1), ...dataByPath.get(path) } : null;
  }

  function runQuery({ collection, where = [], orderBy = [], limit = Infinity, startAfter }) {
    const matches = [...dataByPath.keys()]
      .filter((path) => path.slice(0, path.lastIndexOf('/')) === collection)
      .map(getDocument)
      .filter((document) =>
        where.every(([field, operator, operand]) =>
          OPERATORS[operator](getFieldValue(document, field), operand),
        ),
      );
    for (const order of orderBy.toReversed()) matches.sort(compareByField(order));
    const startIndex = matches.findIndex((document) => document.id === startAfter?.id) + 1;
    return matches.slice(startIndex, startIndex + limit);
  }

  function getData(source) {
    return source.document ? getDocument(source.document) : runQuery(source);
  }

  return {
    getDocument,
    readSource: async (source) => getData(source),
    countDocuments: async (source) => runQuery(source).length,
    watchSource(source, onData) {
      const emitData = () => onData(getData(source));
      listeners.add(emitData);
      Promise.resolve().then(emitData);
      return () => listeners.delete(emitData);
    },
    watchConnection: () => () => {},
    restartConnection: async () => {},
    async commitWrites(writes) {
      for (const { type, path, data } of writes) {
        if (type === 'delete') dataByPath.delete(path);
        else dataByPath.set(path, type === 'update' ? { ...dataByPath.get(path), ...data } : data);
      }
      listeners.forEach((emitData) => emitData());
    },
    callFunction: async (name, data) => callables[name](data),
  };
}
