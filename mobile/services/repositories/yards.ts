import { toQueryParams, yardListSchema, type YardList } from '@junkyard/contract';
import { callApi } from '@/services/http';

export function getYards(updatedSince?: string): Promise<YardList> {
  const params = toQueryParams({ updated_since: updatedSince });
  return callApi({ path: '/yards', params, schema: yardListSchema });
}
