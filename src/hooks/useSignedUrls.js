import { useQuery } from '@tanstack/react-query';
import { useAdapters } from '@/context/AdaptersContext';
import { buildSignedUrlsQuery } from '@/services/media';

export function useSignedUrls(mediaUrls) {
  return useQuery(buildSignedUrlsQuery(useAdapters().backend, mediaUrls));
}
