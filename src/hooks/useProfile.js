// Edits to the shopper's own user document.
import { formatPhone, profileSchema } from '@showcart/domain';
import { useAdapters } from '@/context/AdaptersContext';
import { useSession } from '@/context/SessionContext';
import { updateUser } from '@/services/users';
import { useAction } from './useAction';
import { useForm } from './useForm';

export function useProfileForm(onSaved) {
  const { backend } = useAdapters();
  const { user } = useSession();
  const saveAction = useAction(
    async (profile) => {
      await updateUser(backend, user.id, profile);
      onSaved?.();
    },
    { isErrorInline: true },
  );
  const form = useForm({
    schema: profileSchema,
    initialValues: { name: user.name, phone: formatPhone(user.phone) },
    onSubmit: saveAction.run,
  });
  return { form, saveAction };
}

/** `topic` is a key of the user document's `notificationSettings`. */
export function useNotificationSetting(topic) {
  const { backend } = useAdapters();
  const { user } = useSession();
  const { run: setEnabled } = useAction((isEnabled) =>
    updateUser(backend, user.id, {
      notificationSettings: { ...user.notificationSettings, [topic]: isEnabled },
    }),
  );
  return { isEnabled: user.notificationSettings[topic], setEnabled };
}
