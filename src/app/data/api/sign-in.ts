import type { SignInResponse } from '../../../domain/account';
import { createJsonTransport, sendRequest } from './http';

function postSignInStep<Body>(url: string, language: string, body: object): Promise<Body> {
  return sendRequest(createJsonTransport({ body }), url, { 'accept-language': language });
}

export function requestSignInCode(serverUrl: string, language: string, email: string): Promise<unknown> {
  return postSignInStep(`${serverUrl}/auth/code`, language, { email });
}

export function verifySignInCode(
  serverUrl: string,
  language: string,
  email: string,
  code: string,
): Promise<SignInResponse> {
  return postSignInStep(`${serverUrl}/auth/verify`, language, { email, code });
}
