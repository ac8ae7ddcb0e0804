import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../appModules.js';
import { useOperatorAction } from './useAction.js';

/**
 * A form that submits to operator action `actionName`. Returns the props of a FormPanel.
 * `createValues` runs once, so the form keeps the revision at which editing began.
 */
export function useActionForm({ actionName, schema, createValues, onSaved, onClose }) {
  const { t } = useTranslation('shell');
  const [initialValues] = useState(createValues);
  const action = useOperatorAction(actionName, {
    successMessage: t('saved'),
    onSuccess: (result, values) => {
      onSaved?.(values);
      onClose();
    },
    isErrorInline: true,
  });
  const form = useForm({ schema, initialValues, onSubmit: action.run });
  return { form, action, onClose };
}
