import axios from 'axios';
import type { User } from '../../../domain/accounts/user';
import { TEST_PASSWORD } from '../../sample/testLogins';
import type { PreviewStatus } from '../../servers/createPreviewConfig';
import type { Fault } from '../../servers/fault';

export async function fetchPreviewStatus(): Promise<PreviewStatus> {
  return (await axios.get<PreviewStatus>('/preview/status')).data;
}

export async function setFault(fault: Fault | null): Promise<PreviewStatus> {
  return (await axios.put<PreviewStatus>('/preview/fault', JSON.stringify(fault))).data;
}

export async function logInAs(email: string) {
  const body = { email, password: TEST_PASSWORD };
  return (await axios.post<{ token: string; user: User }>('/api/auth/login', body)).data;
}
