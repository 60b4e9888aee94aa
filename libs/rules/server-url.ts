import type { Checked } from './refusal';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const LOCAL_NETWORK = /^((10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+|.+\.local)$/;
const NOT_A_URL = { error: 'This is not a server address. It looks like https://ap.example.com.' };

/** One spelling for each server, since an account's data is filed under it. */
export function normaliseServerUrl(typed: string, allowLocalNetwork: boolean): Checked<string> {
  const text = typed.replace(/\s/g, '');
  if (text === '') return { error: 'Enter the server URL that your company gave you.' };

  const [, scheme, rest = ''] = /^(?:([a-z]+):\/\/)?(.*)$/i.exec(text) ?? [];
  const parse = (protocol: string): URL | null => {
    try {
      return new URL(`${protocol}://${rest}`);
    } catch {
      return null;
    }
  };

  const hostname = parse('https')?.hostname.toLowerCase() ?? '';
  const mayBePlain = LOOPBACK.test(hostname) || (allowLocalNetwork && LOCAL_NETWORK.test(hostname));
  const protocol = scheme?.toLowerCase() ?? (mayBePlain ? 'http' : 'https');
  const url = parse(protocol);
  if (!url || !/^https?$/.test(protocol) || /^https?$/.test(hostname)) return NOT_A_URL;
  if (url.username || url.password || url.search || url.hash) {
    return { error: 'Leave out any part with @, ? or #.' };
  }
  if (protocol === 'http' && !mayBePlain) {
    return { error: 'The address must start with https://, to keep your password safe.' };
  }
  return { value: `${protocol}://${url.host.toLowerCase()}${url.pathname.replace(/\/+$/, '')}` };
}
