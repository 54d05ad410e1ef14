import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { sendMessage } from '../../../utils/sendMessage.js';

export function searchLinks(query) {
  return sendMessage('searchLinks', { query });
}

/** The result for `query`, or for the previous query until that arrives. */
export function useSearch(query) {
  const { data } = useQuery({
    queryKey: ['library', 'search', query],
    queryFn: () => searchLinks(query),
    placeholderData: keepPreviousData,
  });
  return data;
}
