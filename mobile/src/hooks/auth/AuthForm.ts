import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

export interface AuthForm<Schema extends z.ZodType<FieldValues, FieldValues>> {
  form: UseFormReturn<z.input<Schema>, unknown, z.output<Schema>>;
  submitForm: () => void;
  isSubmitting: boolean;
  /** The server's refusal, as opposed to a field's validation error. */
  errorText: string | undefined;
}
