import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import { backupSchema, errorSchema, tokenSchema, type Credentials } from '../../../contract/schemas';
import type { Backend } from '../../application/ports';
import { Failure, FAILURE_CODES } from '../../domain/failure';

const TIMEOUT_MS = 15_000;

function failureOf(error: unknown): Failure {
  if (!isAxiosError(error)) return new Failure('server_error');
  if (!error.response) return new Failure(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
  const { data: refusal } = errorSchema.safeParse(error.response.data);
  const known = FAILURE_CODES.find((code) => code === refusal?.code);
  if (known) return new Failure(known);
  return error.response.status === 401
    ? new Failure('unauthorized')
    : new Failure('server_error', refusal?.message);
}

export function createHttpBackend(baseURL: string, timeout = TIMEOUT_MS): Backend {
  const http = create({ baseURL, timeout, transitional: { clarifyTimeoutError: true } });

  async function call(
    method: string,
    url: string,
    data?: unknown,
    token?: string,
    config?: AxiosRequestConfig,
  ): Promise<{ status: number; data: unknown }> {
    try {
      return await http.request({
        method,
        url,
        data,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        ...config,
      });
    } catch (error) {
      throw failureOf(error);
    }
  }

  async function tokenFrom(url: string, credentials: Credentials): Promise<string> {
    const { data } = tokenSchema.safeParse((await call('POST', url, credentials)).data);
    if (!data) throw new Failure('server_error');
    return data.token;
  }

  return {
    signUp: (credentials) => tokenFrom('/auth/signup', credentials),
    signIn: (credentials) => tokenFrom('/auth/signin', credentials),
    signOut: async (token) => void (await call('POST', '/auth/signout', {}, token)),
    deleteAccount: async (token, password) => void (await call('DELETE', '/account', { password }, token)),
    putBackup: async (token, record) => void (await call('PUT', '/backup', record, token)),
    sendSuggestion: async (suggestion) => void (await call('POST', '/suggestions', suggestion)),
    async getBackup(token) {
      const reply = await call('GET', '/backup', undefined, token, {
        validateStatus: (status) => status === 200 || status === 404,
      });
      if (reply.status === 404) return null;
      const { data: record } = backupSchema.safeParse(reply.data);
      if (!record) throw new Failure('damaged_backup');
      return record;
    },
  };
}
