import { useSession } from '@/context/SessionContext';

/** The name to address the shopper by, or null. */
export function useGreetingName() {
  const fullName = useSession().user?.name;
  if (!fullName) return null;
  // A Korean name starts with the family name, so it is used whole.
  return /[가-힣]/.test(fullName) ? fullName : fullName.split(' ')[0];
}
