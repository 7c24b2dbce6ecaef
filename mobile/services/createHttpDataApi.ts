import { DATASET_HEADER, parseDataset } from '@wildfire-map/core/dataset';
import { AxiosError, create, isAxiosError, isCancel, type CreateAxiosDefaults } from 'axios';
import { Platform } from 'react-native';
import { ApiFailure } from './ApiFailure';
import type { DataApi } from './DataApi';

export const CALL_TIMEOUT_MS = 10_000;

export function createHttpDataApi(baseURL: string, overrides?: CreateAxiosDefaults): DataApi {
  const http = create({
    baseURL,
    timeout: CALL_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
    // A copy in the HTTP cache must never pass for a fresh reply. A phone keeps none, since the app could not erase it.
    headers: { 'Cache-Control': Platform.OS === 'web' ? 'max-age=0' : 'no-store' },
    ...overrides,
  });

  return {
    async send({ path, schema, method = 'GET', body, headers }, signal) {
      const response = await http.request({ url: path, method, data: body, headers, signal }).catch((error) => {
        if (isCancel(error)) throw error;
        throw new ApiFailure(isAxiosError(error) && error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline');
      });
      if (response.status >= 400) throw new ApiFailure('server', response.status);

      const dataset = parseDataset(String(response.headers[DATASET_HEADER]));
      const parsed = schema.safeParse(response.data);
      if (!dataset || !parsed.success) throw new ApiFailure('badReply');
      return { data: parsed.data, dataset };
    },
  };
}
