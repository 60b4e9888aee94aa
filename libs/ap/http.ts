import { create, type AxiosAdapter, type AxiosInstance } from 'axios';

export type Endpoint = { serverUrl: string; token?: string; adapter?: AxiosAdapter };

/** Every reply resolves, whatever its status, with its body as text. */
export function createHttp({ serverUrl, token, adapter }: Endpoint): AxiosInstance {
  const http = create({
    baseURL: serverUrl,
    allowAbsoluteUrls: false,
    // Phones share one cookie jar between accounts.
    withCredentials: false,
    // They also cache on disk by URL alone, which would keep a password or another account's list.
    headers: { 'Cache-Control': 'no-cache, no-store' },
    responseType: 'text',
    validateStatus: null,
    adapter,
  });
  http.interceptors.request.use((request) => {
    if (token) request.headers.setAuthorization(`Bearer ${token}`);
    return request;
  });
  return http;
}
