import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useServices } from '@/app/context/RuntimeContext';
import { type BabyProfile, validateBabyProfile } from '@/app/domain/validation/validateBabyProfile';
import { describeBabyProfileErrors } from '@/app/text/validationMessages';

const EMPTY_PROFILE: BabyProfile = {
  name: '',
  birthDate: '',
  premature: false,
  gestationalWeeks: null,
};

export interface BabyForm {
  profile: BabyProfile;
  /** Empty until the first submit, then current with every change. */
  errorMessages: ReturnType<typeof describeBabyProfileErrors>;
  isValid: boolean;
  hasChanges: boolean;
  updateProfile(patch: Partial<BabyProfile>): void;
  /** Calls `onValid` with the profile, or reveals the errors. */
  submitProfile(onValid: (profile: BabyProfile) => void): void;
}

/** `previous` is the saved profile of the baby being edited. */
export function useBabyForm(previous?: BabyProfile): BabyForm {
  const { clock } = useServices();
  const [edits, setEdits] = useState<Partial<BabyProfile>>({});
  const [isSubmitted, setSubmitted] = useState(false);

  const { name, birthDate, premature, gestationalWeeks } = previous ?? EMPTY_PROFILE;
  const savedProfile = { name, birthDate, premature, gestationalWeeks };
  const profile = { ...savedProfile, ...edits };
  const errors = validateBabyProfile(profile, { now: clock.getNow(), previous });

  return {
    profile,
    errorMessages: describeBabyProfileErrors(isSubmitted ? errors : null),
    isValid: errors === null,
    hasChanges: !shallow(profile, savedProfile),
    updateProfile: (patch) => setEdits((current) => ({ ...current, ...patch })),
    submitProfile(onValid) {
      setSubmitted(true);
      if (!errors) onValid(profile);
    },
  };
}
