import type { CodeEnrolment, PasswordChange } from '../../../../domain/user';
import { useWrite } from '../../../shared/api';
import type { Save } from '../../../shared/api';

const SHOW_CODES = ['auth', 'users'];

export function useChangePassword(): Save<PasswordChange, unknown> {
  return useWrite((api, values) => api.post('/auth/password', values));
}

export function useBeginCodes(): Save<{ password: string }, CodeEnrolment> {
  return useWrite((api, values) => api.post('/auth/codes', values));
}

export function useConfirmCodes(): Save<{ code: string }, unknown> {
  return useWrite(
    (api, values) => api.post('/auth/codes/confirm', values),
    SHOW_CODES,
  );
}

export function useRemoveCodes(): Save<{ password: string }, unknown> {
  return useWrite(
    (api, values) => api.post('/auth/codes/remove', values),
    SHOW_CODES,
  );
}
