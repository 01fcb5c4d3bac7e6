import { useState } from 'react';

import { validateEmail, validatePassword } from '@/domain/credentials';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useSubmission } from '@/hooks/useSubmission';
import { useTranslation } from '@/hooks/useTranslation';
import type { ApiError } from '@/services/api/apiError';
import { emailDraftChanged } from '@/store/signInSlice';
import type { AppThunk } from '@/store/types';

import { describeCredentialError, findServerFieldError } from './errorTexts';

type FieldName = 'email' | 'password';

export interface FieldBinding {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

export interface CredentialsForm extends Record<FieldName, FieldBinding> {
  /** Dispatches `thunk` if the fields are valid, and resolves to whether it succeeded. */
  submit: (thunk: AppThunk<Promise<void>>) => Promise<boolean>;
  isPending: boolean;
  isSubmitDisabled: boolean;
  requestError: ApiError | null;
  clearErrors: () => void;
}

/** A field's validation error appears once the field is left with text in it, or on submit. */
export function useCredentialsForm(fieldNames: readonly FieldName[]): CredentialsForm {
  const { translate } = useTranslation();
  const dispatch = useAppDispatch();
  const submission = useSubmission();
  const email = useAppSelector((state) => state.signIn.emailDraft);
  const [password, setPassword] = useState('');
  const [checkedFields, setCheckedFields] = useState<readonly FieldName[]>([]);

  const validationErrors = { email: validateEmail(email), password: validatePassword(password) };
  const serverError = findServerFieldError(submission.error);

  function bindField(
    name: FieldName,
    value: string,
    setValue: (text: string) => void,
  ): FieldBinding {
    const isChecked = checkedFields.includes(name);
    const validationError = isChecked ? validationErrors[name] : null;
    const error = serverError?.field === name ? serverError.error : validationError;
    return {
      value,
      error: describeCredentialError(translate, error),
      onChangeText(text) {
        submission.clearError();
        setValue(text);
      },
      onBlur() {
        if (value !== '' && !isChecked) setCheckedFields([...checkedFields, name]);
      },
    };
  }

  return {
    email: bindField('email', email, (text) => dispatch(emailDraftChanged(text))),
    password: bindField('password', password, setPassword),
    async submit(thunk) {
      setCheckedFields(fieldNames);
      if (fieldNames.some((name) => validationErrors[name])) return false;
      return submission.submit(thunk);
    },
    isPending: submission.isPending,
    isSubmitDisabled: checkedFields.some((name) => validationErrors[name]),
    requestError: submission.error,
    clearErrors() {
      submission.clearError();
      setCheckedFields([]);
    },
  };
}
