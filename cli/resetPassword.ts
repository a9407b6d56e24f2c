import { loadConfig } from '../backend/config';
import { resetUser } from '../backend/upkeep/resetPassword';

export async function resetPassword(email: string): Promise<void> {
  const { password, active } = await resetUser(loadConfig(), email, Date.now());
  if (!active)
    console.log(
      'This account is disabled: an admin must enable it before it can sign in',
    );
  console.log(
    `Sign-ins and one-time codes of ${email} have ended. New password: ${password}`,
  );
}
