import type { BabyProfile } from '@/app/domain/validation/validateBabyProfile';

export type AccountRoutes = {
  /** `joinCode` comes from the link `napling://join/<code>`. */
  JoinOrSignIn: { joinCode?: string } | undefined;
  /** Signs in and turns sync on. Onboarding passes the `profile` of the baby to add afterwards. */
  SignIn: { profile: BabyProfile } | undefined;
  Storage: undefined;
  Partner: undefined;
};
