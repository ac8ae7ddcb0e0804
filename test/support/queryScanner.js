// Finds the Firestore filters and orderings in source text, without running it.
import { Linter } from 'eslint';

const OPERATOR_PATTERN = /^([=!<>]=|[<>]|in|not-in|array-contains(-any)?)$/;
const DIRECTION_PATTERN = /^(asc|desc)$/;

function isClauseTuple({ elements }) {
  const [field, operator] = elements.map((element) => element?.value);
  if (elements.length === 3) return OPERATOR_PATTERN.test(operator);
  return (
    elements.length === 2 && DIRECTION_PATTERN.test(operator) && !DIRECTION_PATTERN.test(field)
  );
}

/**
 * Returns an entry for each `.where()` or `.orderBy()` call, each clause tuple, and each `where` or
 * `orderBy` property. The entry is the clause, such as "status in", or null where it is computed.
 */
export function listQuerySites(sourceText) {
  const sites = [];
  function addSite([field, operator = { value: 'asc' }]) {
    sites.push(field?.value && operator.value ? `${field.value} ${operator.value}` : null);
  }
  const create = () => ({
    'CallExpression[callee.property.name=/^(where|orderBy)$/]': (node) => addSite(node.arguments),
    'ObjectExpression > Property[key.name=/^(where|orderBy)$/]': () => sites.push(null),
    ArrayExpression: (node) => isClauseTuple(node) && addSite(node.elements),
  });
  const [parseError] = new Linter().verify(
    sourceText,
    {
      languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
      plugins: { scanner: { rules: { queries: { create } } } },
      rules: { 'scanner/queries': 'error' },
    },
    { allowInlineConfig: false },
  );
  if (parseError) throw new Error(`sourceText, line ${parseError.line}: ${parseError.message}`);
  return sites;
}
